import { Image } from 'expo-image';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Controls the copies that the device keeps of what the screens show. */
export interface ScreenPrivacy {
  enableSwitcherProtection: () => Promise<void>;
  disableSwitcherProtection: () => Promise<void>;
  clearImageCache: () => Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs the app switcher's preview. Android blanks it through FLAG_SECURE, which also blocks screenshots. */
export const deviceScreenPrivacy: ScreenPrivacy = {
  enableSwitcherProtection: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
  disableSwitcherProtection: () =>
    Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(),
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
