import type { DeviceLocale } from "@/lib/i18n/languages";

import type { AdSlot } from "./ad-slot";
import type { BackupFiles } from "./backup-files";
import type { Billing } from "./billing";
import type { CameraPermission } from "./camera-permission";
import type { Connectivity } from "./connectivity";
import type { DocumentSharing } from "./document-sharing";
import type { IdentifyClient } from "./identify-client";
import type { KeyValueStorage } from "./key-value-storage";
import type { LayoutDirection } from "./layout-direction";
import type { Links } from "./links";
import type { NativeAppearance } from "./native-appearance";
import type { PhotoStore } from "./photo-store";
import type { ScanImages } from "./scan-images";
import type { SecureStorage } from "./secure-storage";
import type { TemporaryFiles } from "./temporary-files";
import type { ValuationClient } from "./valuation-client";

/** Everything outside the app's own code. Each entry point passes its implementations to `App`. */
export type Services = {
  adSlot: AdSlot;
  backupFiles: BackupFiles;
  billing: Billing;
  cameraPermission: CameraPermission;
  connectivity: Connectivity;
  deviceLocales: DeviceLocale[];
  documentSharing: DocumentSharing;
  identifyClient: IdentifyClient;
  layoutDirection: LayoutDirection;
  links: Links;
  nativeAppearance: NativeAppearance;
  photoStore: PhotoStore;
  scanImages: ScanImages;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  temporaryFiles: TemporaryFiles;
  valuationClient: ValuationClient;
};
