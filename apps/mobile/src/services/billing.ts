/** The app store's one-time Pro product. */
export type Billing = {
  /** Resolves to the price as the store formats it, such as "£9.99". */
  getPrice: () => Promise<string>;
  /** Resolves with `purchased: false` when the user cancels, and rejects when payment fails. */
  buy: () => Promise<{ purchased: boolean }>;
  /** `found: false` means that the store answered. A network failure must reject. */
  restore: () => Promise<{ found: boolean }>;
};

/** The device has no usable store, as opposed to a store that did not answer. */
export class StoreUnavailableError extends Error {
  constructor() {
    super("No app store billing is available");
  }
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreUnavailableError());
}

export const unavailableBilling: Billing = {
  getPrice: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
