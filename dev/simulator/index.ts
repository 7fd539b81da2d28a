import { hasErrorCode } from '../../src/services/api/errors';
import { DEV_PROXY_PORT } from '../server/proxy';
import { LOOPBACK_HOST } from '../server/serve';
import { COMMANDS } from './commands';

const SERVER_URL = `http://${LOOPBACK_HOST}:${DEV_PROXY_PORT}`;

function describeFailure(error: unknown): string {
  if (hasErrorCode(error, 'no_connection'))
    return `The store is not running at ${SERVER_URL}. Start it with "npm run dev" in another terminal.`;
  if (hasErrorCode(error, 'invalid_credentials'))
    return 'A sample customer cannot sign in. Delete dev/.data and restart "npm run dev" to reset the store.';
  return error instanceof Error ? error.message : String(error);
}

async function runCommand(commandName = ''): Promise<string> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new Error(`Usage: npm run shop -- ${[...COMMANDS.keys()].join('|')}`);
  return command(SERVER_URL);
}

runCommand(process.argv[2]).then(console.log, (error: unknown) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
