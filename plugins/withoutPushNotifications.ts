import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

/** expo-notifications always configures push. The app shows local notifications only. */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutFirebaseRegistration]);

export default withoutPushNotifications;
