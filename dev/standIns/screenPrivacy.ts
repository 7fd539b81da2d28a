import type { ScreenPrivacy } from '../../src/services/device/screenPrivacy';

export function createFakeScreenPrivacy(): ScreenPrivacy {
  return {};
}
