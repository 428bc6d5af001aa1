import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

/** AsyncStorage's database. An include rule excludes all else, such as the secure store. */
const RULES = { include: { $: { domain: 'database', path: 'RKStorage' } } };

/** By resource name. Android 11 and earlier read the first, later versions the second. */
const RULE_RESOURCES = {
  backup_rules: { 'full-backup-content': RULES },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES },
  },
};

const withAndroidRuleResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(RULE_RESOURCES)) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plistConfig;
  });

/** Includes AsyncStorage in the system's backups, so that a new phone keeps the stations. */
const withStorageBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRuleResources, withAndroidRuleReferences, withIosBackup]);

export default withStorageBackup;
