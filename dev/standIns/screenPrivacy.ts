import type { ScreenPrivacy } from '../../src/services/device/screenPrivacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isSwitcherProtected: () => boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isSwitcherProtected = false;
  return {
    isSwitcherProtected: () => isSwitcherProtected,
    async enableSwitcherProtection() {
      isSwitcherProtected = true;
    },
    async disableSwitcherProtection() {
      isSwitcherProtected = false;
    },
    clearImageCache: async () => undefined,
  };
}
