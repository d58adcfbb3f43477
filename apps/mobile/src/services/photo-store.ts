export type PhotoStore = object;

export const phonePhotoStore: PhotoStore = {};
