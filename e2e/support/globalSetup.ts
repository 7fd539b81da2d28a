import { buildServer } from '../../dev/server/build';

export default async function buildServerOnce() {
  process.env.GRANEL_SERVER_BINARY = await buildServer();
}
