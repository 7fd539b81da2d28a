import type { Files } from '../../src/services/device/files';

export function createBrowserFiles(): Files {
  return {};
}
