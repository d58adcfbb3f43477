import type { ComponentType } from "react";

/** `isPersonalized` is true only after the user has consented. */
export type AdBannerProps = { isPersonalized: boolean };

export type AdSlot = {
  /** Without an ad provider the app reserves no space and asks for no consent. */
  hasProvider: boolean;
  Banner: ComponentType<AdBannerProps>;
};

export const emptyAdSlot: AdSlot = { hasProvider: false, Banner: () => null };
