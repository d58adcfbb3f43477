import type { ScanImages } from "@/services/scan-images";

export async function readImageBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A browser's images are object URLs. */
export function createBrowserScanImages(scanImages: ScanImages): ScanImages {
  return { ...scanImages, deleteImage: async (uri) => URL.revokeObjectURL(uri) };
}
