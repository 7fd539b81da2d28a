import type { Files } from '../../src/services/device/files';

export function createFakeFiles(): Files {
  return {};
}
