import { Platform } from "react-native";

import type { CameraPermission, CameraPermissionStatus } from "@/services/camera-permission";
import { createIdentifyClient } from "@/services/identify-client";
import type { ScanImages } from "@/services/scan-images";
import type { Services } from "@/services/services";

import { createBrowserScanImages, readImageBlob } from "../browser/scan-images";
import { FAKE_IDENTIFY_CLIENTS } from "../fakes/identify-clients";
import { FAKE_VALUATION_CLIENTS } from "../fakes/valuation-clients";
import { loadSamplePhoto, SAMPLE_PHOTOS } from "../sample-photos/sample-photos";
import { registerScenario } from "../scenarios";

/** With a sample selected, the gallery button scans it instead of opening the picker. */
function addSampleGallery(scanImages: ScanImages): ScanImages {
  const getSample = registerScenario<number | null>("gallery button", {
    device: null,
    ...SAMPLE_PHOTOS,
  });
  return {
    ...scanImages,
    pickImage: async () => {
      const sample = getSample();
      if (sample === null) return scanImages.pickImage();
      // A scan deletes the picked file, so it gets a copy of the asset.
      return scanImages.resizeImage(await loadSamplePhoto(sample));
    },
  };
}

function addPermissionScenario(cameraPermission: CameraPermission): CameraPermission {
  const getForcedStatus = registerScenario<CameraPermissionStatus | null>(
    "camera permission (after a reload)",
    { device: null, "not asked": "undetermined", denied: "denied" },
  );
  return {
    ...cameraPermission,
    getStatus: async () => getForcedStatus() ?? cameraPermission.getStatus(),
  };
}

export function createScanStandIns(services: Services, apiUrl: string): Partial<Services> {
  const isBrowser = Platform.OS === "web";
  const scanImages = addSampleGallery(
    isBrowser ? createBrowserScanImages(services.scanImages) : services.scanImages,
  );
  const getIdentifyClient = registerScenario("identification", {
    server: isBrowser ? createIdentifyClient(apiUrl, readImageBlob) : services.identifyClient,
    ...FAKE_IDENTIFY_CLIENTS,
  });
  const getValuationClient = registerScenario("valuation", {
    server: services.valuationClient,
    ...FAKE_VALUATION_CLIENTS,
  });

  return {
    scanImages,
    temporaryFiles: isBrowser ? { deleteAll: async () => {} } : services.temporaryFiles,
    cameraPermission: addPermissionScenario(services.cameraPermission),
    identifyClient: {
      identifyPhoto: (...args) => getIdentifyClient().identifyPhoto(...args),
      searchByName: (...args) => getIdentifyClient().searchByName(...args),
    },
    valuationClient: { getValuation: (...args) => getValuationClient().getValuation(...args) },
  };
}
