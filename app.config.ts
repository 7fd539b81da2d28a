import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import packageJson from './package.json';

const BRAND_COLOR = '#4D6E33';
const CAMERA_PERMISSION = 'Granel uses the camera to scan barcodes and to photograph your products.';

/** Android's default of 6 MB is too small for a large catalog. */
const STORAGE_SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' } as const;

const config: ExpoConfig = {
  name: 'Granel',
  slug: 'granel',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { es: './assets/permissions.es.json' },
  ios: {
    bundleIdentifier: 'app.granel.admin',
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: 'app.granel.admin',
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The photo camera needs WRITE_EXTERNAL_STORAGE up to Android 9,
    // and expo-screen-capture needs DETECT_SCREEN_CAPTURE.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Granel uses the photos that you choose for products and banners.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Granel uses Face ID to unlock the app.' }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#EFF4EB',
        dark: { backgroundColor: '#141911' },
      },
    ],
    'expo-background-task',
    'expo-font',
    'expo-secure-store',
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  const otherItems = gradleConfig.modResults.filter(
    (item) => item.type !== 'property' || item.key !== STORAGE_SIZE_PROPERTY.key,
  );
  gradleConfig.modResults = [...otherItems, STORAGE_SIZE_PROPERTY];
  return gradleConfig;
});
