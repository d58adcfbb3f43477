import { createFakeBilling, PRO_STORAGE_ENTRIES } from "@dev/fakes/billing";
import { createMemoryStorage } from "@dev/fakes/memory-storage";

import { emptyAdSlot } from "@/services/ad-slot";

/** Service overrides for a device on which Pro was bought. */
export function createProUserServices() {
  return { secureStorage: createMemoryStorage(PRO_STORAGE_ENTRIES) };
}

export function createProTestServices() {
  return {
    adSlot: emptyAdSlot,
    billing: createFakeBilling(),
    documentSharing: {
      shareFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      createThumbnail: async (photoUri) => btoa(photoUri),
    },
  };
}
