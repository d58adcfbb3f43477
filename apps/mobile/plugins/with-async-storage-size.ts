import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Raises AsyncStorage's total size on Android, where a large collection exceeds the default 6 MB. */
export const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });
