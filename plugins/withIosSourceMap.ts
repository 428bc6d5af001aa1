import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

/**
 * With a source map, Hermes leaves over 1 MB of debug information out of the bytecode. Android
 * release builds write one by default.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const configuration = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      projectConfig.modResults,
      { buildConfiguration: 'Release' },
    ) as { buildSettings: Record<string, string> };
    configuration.buildSettings.SOURCEMAP_FILE = '"$(PROJECT_DIR)/main.jsbundle.map"';
    return projectConfig;
  });

export default withIosSourceMap;
