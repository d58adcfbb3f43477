export function createScanTestServices() {
  return {};
}
