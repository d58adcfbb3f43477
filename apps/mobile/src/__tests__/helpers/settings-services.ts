export function createFakeLayoutDirection(isRtl = false) {
  return { isRtl, setRtl: jest.fn(), reloadApp: jest.fn(async () => {}) };
}

export function createSettingsTestServices() {
  return { layoutDirection: createFakeLayoutDirection() };
}
