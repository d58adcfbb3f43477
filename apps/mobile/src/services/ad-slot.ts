export type AdSlot = object;

export const emptyAdSlot: AdSlot = {};
