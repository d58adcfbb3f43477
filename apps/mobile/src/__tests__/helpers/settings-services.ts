export function createSettingsTestServices() {
  return {};
}
