import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";

import { emptyAdSlot } from "./ad-slot";
import { phoneBackupFiles } from "./backup-files";
import { unavailableBilling } from "./billing";
import { createPhoneCameraPermission } from "./camera-permission";
import { createPhoneConnectivity } from "./connectivity";
import { phoneDocumentSharing } from "./document-sharing";
import { createIdentifyClient } from "./identify-client";
import { phoneLayoutDirection } from "./layout-direction";
import { phoneLinks } from "./links";
import { phoneNativeAppearance } from "./native-appearance";
import { phonePhotoStore } from "./photo-store";
import { phoneScanImages } from "./scan-images";
import { phoneSecureStorage } from "./secure-storage";
import type { Services } from "./services";
import { phoneTemporaryFiles } from "./temporary-files";
import { createValuationClient } from "./valuation-client";

export function createPhoneServices(apiUrl: string): Services {
  return {
    adSlot: emptyAdSlot,
    backupFiles: phoneBackupFiles,
    billing: unavailableBilling,
    cameraPermission: createPhoneCameraPermission(),
    connectivity: createPhoneConnectivity(),
    deviceLocales: getLocales(),
    documentSharing: phoneDocumentSharing,
    identifyClient: createIdentifyClient(apiUrl),
    layoutDirection: phoneLayoutDirection,
    links: phoneLinks,
    nativeAppearance: phoneNativeAppearance,
    photoStore: phonePhotoStore,
    scanImages: phoneScanImages,
    secureStorage: phoneSecureStorage,
    storage: AsyncStorage,
    temporaryFiles: phoneTemporaryFiles,
    valuationClient: createValuationClient(apiUrl),
  };
}
