import { cp } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";

const RULES_DIRECTORY = path.join(__dirname, "backup-rules");

/** Keeps the collection out of Android's cloud backup, and in its direct device transfer. */
export const withDeviceTransferOnly: ConfigPlugin = (config) => {
  const configWithRules = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(RULES_DIRECTORY, resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
};
