import type { Billing } from "@/services/billing";
import { type Entitlement, ENTITLEMENT_KEY } from "@/stores/entitlement-store";

const PRO_ENTITLEMENT: Entitlement = {
  pro: true,
  source: "purchase",
  verifiedAt: "2027-01-01T12:00:00.000Z",
};

/** The secure storage of a device on which Pro was bought. */
export const PRO_STORAGE_ENTRIES = { [ENTITLEMENT_KEY]: JSON.stringify(PRO_ENTITLEMENT) };

export function rejectAsOffline(): Promise<never> {
  return Promise.reject(new Error("The fake store is unreachable"));
}

/** A sandbox store in which every purchase succeeds and can then be restored. */
export function createFakeBilling(overrides: Partial<Billing> = {}): Billing {
  let hasPurchase = false;
  return {
    getPrice: async () => "£9.99",
    buy: async () => {
      hasPurchase = true;
      return { purchased: true };
    },
    restore: async () => ({ found: hasPurchase }),
    ...overrides,
  };
}
