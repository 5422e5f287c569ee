import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.zipfilecompression.app';
const BRAND_COLOR = '#2F55F4';

// Libraries and the native project template declare these permissions. The app uses none of them.
const UNUSED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

// A development build loads its JavaScript from Metro, over the network.
const blockedPermissions =
  process.env.APP_VARIANT === 'development'
    ? UNUSED_PERMISSIONS
    : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'];

const config: ExpoConfig = {
  name: 'Zip File Compression',
  slug: 'zip-file-compression',
  version: '1.0.0',
  scheme: 'zipfilecompression',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: false,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/withoutPushNotifications.ts',
    './plugins/withDataSyncService.ts',
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-file-system', { enableFileSharing: false, supportsOpeningDocumentsInPlace: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos to add to a ZIP. They stay on this device.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F4F5F8',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0C0D11' },
      },
    ],
  ],
};

export default config;
