export function createCollectionTestServices() {
  return {};
}
