export type LayoutDirection = object;

export const phoneLayoutDirection: LayoutDirection = {};
