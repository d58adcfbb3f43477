import { FAKE_IDENTIFY_CLIENTS } from "@dev/fakes/identify-clients";
import { FAKE_VALUATION_CLIENTS } from "@dev/fakes/valuation-clients";

/** `files` holds the URIs of the temporary images that exist. */
export function createFakeScanImages(initialUris = []) {
  const files = new Set(initialUris);
  let fileCount = 0;

  function createFile(name) {
    const uri = `file:///cache/${name}-${++fileCount}.jpg`;
    files.add(uri);
    return uri;
  }

  return {
    files,
    pickImage: async () => createFile("picked"),
    resizeImage: async () => createFile("resized"),
    deleteImage: async (uri) => void files.delete(uri),
  };
}

export function createFakeCameraPermission(initialStatus, requestedStatus = "granted") {
  const permission = {
    status: initialStatus,
    getStatus: async () => permission.status,
    requestAccess: async () => (permission.status = requestedStatus),
  };
  return permission;
}

export function createScanTestServices() {
  return {
    cameraPermission: createFakeCameraPermission("undetermined"),
    identifyClient: FAKE_IDENTIFY_CLIENTS.high,
    scanImages: createFakeScanImages(),
    valuationClient: FAKE_VALUATION_CLIENTS["12 sales"],
  };
}
