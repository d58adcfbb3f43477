import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";
import { withAsyncStorageSize } from "../plugins/with-async-storage-size";
import { withDeviceTransferOnly } from "../plugins/with-device-transfer-only";
import { MESSAGES } from "../src/lib/i18n/messages";
import { LIGHT_PALETTE } from "../src/lib/theme/colors";

// The template and libraries declare these. The system pickers need no storage permission.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** Android words its own permission prompts; iOS shows these. */
function createPermissionLocales(): ExpoConfig["locales"] {
  return Object.fromEntries(
    Object.entries(MESSAGES).map(([language, { permissions }]) => [
      language,
      {
        ios: {
          NSCameraUsageDescription: permissions.camera,
          NSPhotoLibraryUsageDescription: permissions.photos,
        },
      },
    ]),
  );
}

type AppVariant = {
  name: string;
  slug: string;
  applicationId: string;
  /** Relative to the variant's project root. */
  assetDirectory: string;
  platforms: ExpoConfig["platforms"];
  allowsLocalHttp: boolean;
};

/** Returns the Expo configuration that the production and dev entry points share. */
export function createAppConfig(variant: AppVariant): ExpoConfig {
  const { name, slug, applicationId, assetDirectory, platforms, allowsLocalHttp } = variant;
  const { camera, photos } = MESSAGES.en.permissions;
  const config: ExpoConfig = {
    name,
    slug,
    scheme: slug,
    version,
    platforms,
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    locales: createPermissionLocales(),
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsLocalHttp,
        },
      },
    },
    android: {
      package: applicationId,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        backgroundImage: `${assetDirectory}/android-icon-background.png`,
        foregroundImage: `${assetDirectory}/android-icon-foreground.png`,
        monochromeImage: `${assetDirectory}/android-icon-monochrome.png`,
      },
    },
    plugins: [
      // The sitemap is a debugging screen that a deep link would otherwise open.
      ["expo-router", { sitemap: false }],
      // `supportsRTL` stays unset: it would overwrite the in-app direction at every launch.
      "expo-localization",
      [
        "expo-camera",
        {
          cameraPermission: camera,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-image-picker",
        { cameraPermission: camera, photosPermission: photos, microphonePermission: false },
      ],
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 180,
          backgroundColor: LIGHT_PALETTE.summaryStart,
        },
      ],
    ],
  };
  return withDeviceTransferOnly(withAsyncStorageSize(config, { megabytes: 100 }));
}
