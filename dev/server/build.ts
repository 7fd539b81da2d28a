import path from 'node:path';
import { startProcess } from './childProcess';

const CRATE_DIRECTORY = path.resolve(__dirname, '../../server');

/** Builds the server and returns the path of its binary. `GRANEL_SERVER_BINARY` skips the build. */
export async function buildServer(profile: 'debug' | 'release' = 'debug'): Promise<string> {
  if (process.env.GRANEL_SERVER_BINARY) return path.resolve(process.env.GRANEL_SERVER_BINARY);

  const targetDirectory = path.resolve(process.env.CARGO_TARGET_DIR ?? path.join(CRATE_DIRECTORY, 'target'));
  const args = ['build', '--target-dir', targetDirectory, ...(profile === 'release' ? ['--release'] : [])];
  const cargo = await startProcess('cargo', args, { cwd: CRATE_DIRECTORY, stdio: 'inherit' });
  const exitCode = await cargo.exited;
  if (exitCode !== 0) throw new Error(`cargo build exited with code ${exitCode}`);
  return path.join(targetDirectory, profile, 'granel-server');
}
