import { Platform } from "react-native";

import { waitForDelay } from "@/lib/async/delay";
import type { Bytes } from "@/lib/backup/tar";
import type { BackupFiles } from "@/services/backup-files";
import type { LayoutDirection } from "@/services/layout-direction";
import type { Services } from "@/services/services";

import { browserBackupFiles } from "../browser/backup-files";
import { createBrowserLayoutDirection } from "../browser/layout-direction";
import { INVALID_BACKUPS } from "../fakes/invalid-backups";
import { createMemoryFile } from "../fakes/memory-files";
import { registerAction, registerScenario } from "../scenarios";

const SLOW_CHECKSUM_MS = 2000;

/** The root layout sets the direction when it mounts, so a throw here reaches its error screen. */
function addLaunchScenario(layoutDirection: LayoutDirection): LayoutDirection {
  const shouldThrow = registerScenario("launch", { normal: false, "unexpected error": true });
  registerAction("Reload the app", layoutDirection.reloadApp);
  return {
    ...layoutDirection,
    setRtl: (isRtl) => {
      if (shouldThrow()) throw new Error('The "launch" scenario is "unexpected error"');
      layoutDirection.setRtl(isRtl);
    },
  };
}

function addBackupScenario(device: BackupFiles): BackupFiles {
  const rejectAccess = () => Promise.reject(new Error("The fake disk is unavailable"));
  const withPickedFile = (createBytes: () => Promise<Bytes>): BackupFiles => ({
    ...device,
    pickFile: async () => createMemoryFile(await createBytes()),
  });
  const getBackupFiles = registerScenario<BackupFiles>("backup files", {
    device,
    slow: {
      ...device,
      computeSha256: (bytes) =>
        waitForDelay(SLOW_CHECKSUM_MS).then(() => device.computeSha256(bytes)),
    },
    failed: { ...device, shareFile: rejectAccess, pickFile: rejectAccess },
    "foreign file": withPickedFile(INVALID_BACKUPS.foreign),
    "damaged file": withPickedFile(INVALID_BACKUPS.damaged),
    "newer file": withPickedFile(INVALID_BACKUPS.newer),
  });
  return {
    shareFile: (...parameters) => getBackupFiles().shareFile(...parameters),
    pickFile: () => getBackupFiles().pickFile(),
    computeSha256: (bytes) => getBackupFiles().computeSha256(bytes),
  };
}

export function createSettingsStandIns(services: Services): Partial<Services> {
  const isBrowser = Platform.OS === "web";
  return {
    backupFiles: addBackupScenario(isBrowser ? browserBackupFiles : services.backupFiles),
    layoutDirection: addLaunchScenario(
      isBrowser ? createBrowserLayoutDirection() : services.layoutDirection,
    ),
    nativeAppearance: isBrowser ? { setTheme: () => {} } : services.nativeAppearance,
  };
}
