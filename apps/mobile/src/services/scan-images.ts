export type ScanImages = object;

export const phoneScanImages: ScanImages = {};
