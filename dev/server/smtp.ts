import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './serve';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface RunningSmtpServer {
  /** The variables that make `granel-server` send its mail here. */
  serverEnv: Record<string, string>;
  stop: () => Promise<void>;
}

/** Accepts mail on a free loopback port and passes each one to `onMail`. Nothing is forwarded. */
export async function startSmtpServer(onMail: (mail: Mail) => void): Promise<RunningSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The store keeps pooled connections open, for which `close` would otherwise wait 30 s.
    closeTimeout: 1,
    onData: (stream, { envelope }, callback) => {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => callback(), callback);
    },
  });
  // A store that is killed resets its connections.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  const { port } = listener.address() as AddressInfo;
  return {
    serverEnv: {
      GRANEL_SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}`,
      GRANEL_MAIL_FROM: 'tienda@almacenes-soler.example',
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
