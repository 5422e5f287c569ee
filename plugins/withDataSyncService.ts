import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const SERVICE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.WAKE_LOCK',
];

const withServiceType: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const services = application.service ?? [];
    application.service = [
      ...services.filter((service) => service.$['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' } },
    ];
    return modConfig;
  });

/**
 * Declares the service of react-native-background-actions as a dataSync foreground service. The
 * library's manifest has neither the type nor its permissions, which Android 14 requires.
 */
const withDataSyncService: ConfigPlugin = (config) =>
  withServiceType(AndroidConfig.Permissions.withPermissions(config, SERVICE_PERMISSIONS));

export default withDataSyncService;
