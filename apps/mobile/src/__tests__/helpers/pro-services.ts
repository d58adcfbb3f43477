export function createProTestServices() {
  return {};
}
