import { z } from "zod";
import { createStore } from "zustand";

import { parseStoredValue } from "@/lib/storage/stored-value";
import type { Services } from "@/services/services";

// expo-secure-store rejects a key that contains a colon.
export const ENTITLEMENT_KEY = "dramworth.v1.entitlement";

const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(["purchase", "restore"]),
  verifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

type EntitlementState = {
  isPro: boolean;
  load: () => Promise<void>;
  /** Rejects when the write fails. The user has paid, so Pro stays on until the app exits. */
  grantPro: (source: Entitlement["source"]) => Promise<void>;
  /** Rejects, and keeps Pro, when the write fails. */
  removePro: () => Promise<void>;
};

export function createEntitlementStore({ secureStorage }: Services) {
  return createStore<EntitlementState>((set) => ({
    isPro: false,
    load: async () => {
      const text = await secureStorage.getItem(ENTITLEMENT_KEY);
      const stored = parseStoredValue(text, entitlementSchema);
      set({ isPro: stored.status === "valid" && stored.value.pro });
    },
    grantPro: async (source) => {
      set({ isPro: true });
      const entitlement: Entitlement = { pro: true, source, verifiedAt: new Date().toISOString() };
      await secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
    },
    removePro: async () => {
      await secureStorage.removeItem(ENTITLEMENT_KEY);
      set({ isPro: false });
    },
  }));
}
