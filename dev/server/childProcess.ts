import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export interface RunningProcess {
  pid: number | undefined;
  /** Resolves with the exit code, or with null if a signal ended the process. */
  exited: Promise<number | null>;
  hasExited: () => boolean;
  /** Sends `signal`, by default SIGINT, and waits for the exit. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts a child process that is interrupted when this process exits. */
export async function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions,
): Promise<RunningProcess> {
  const child = spawn(command, args, options);
  await once(child, 'spawn');

  const interruptChild = (): boolean => child.kill('SIGINT');
  process.once('exit', interruptChild);
  child.once('exit', () => process.off('exit', interruptChild));
  const exited = new Promise<number | null>((resolve) => child.once('exit', resolve));
  return {
    pid: child.pid,
    exited,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    stop: async (signal = 'SIGINT') => {
      child.kill(signal);
      await exited;
    },
  };
}
