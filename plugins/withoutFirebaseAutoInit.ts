import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** By default Firebase registers every install with Google at launch, with alerts on or off. */
const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });

export default withoutFirebaseAutoInit;
