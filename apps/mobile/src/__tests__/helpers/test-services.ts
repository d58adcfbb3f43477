import { createMemoryStorage } from "@dev/fakes/memory-storage";

import { createCollectionTestServices } from "./collection-services";
import { createProTestServices } from "./pro-services";
import { createScanTestServices } from "./scan-services";
import { createSettingsTestServices } from "./settings-services";

export function createFakeConnectivity(initialIsOnline = true) {
  let isOnline = initialIsOnline;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    fetchIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createTestServices(overrides = {}) {
  return {
    connectivity: createFakeConnectivity(),
    deviceLocales: [{ languageCode: "en", regionCode: "GB", currencyCode: "GBP" }],
    links: {
      openInAppBrowser: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    nativeAppearance: { setTheme: jest.fn() },
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    temporaryFiles: { deleteAll: jest.fn(async () => {}) },
    ...createScanTestServices(),
    ...createCollectionTestServices(),
    ...createProTestServices(),
    ...createSettingsTestServices(),
    ...overrides,
  };
}
