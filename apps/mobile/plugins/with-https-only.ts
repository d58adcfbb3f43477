import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/** Android 8 and older allow cleartext HTTP by default. A debug build's manifest overrides this. */
export const withHttpsOnly: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:usesCleartextTraffic"] = "false";
    return modConfig;
  });
