import type { PhotoStore } from "@/services/photo-store";

export const PHOTO_KEY_PREFIX = "dramworth-dev:photo:";

function storeBlob(name: string, blob: Blob): Promise<void> {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  }).then((dataUrl) => localStorage.setItem(PHOTO_KEY_PREFIX + name, dataUrl));
}

/** Keeps photos as data URLs in localStorage, which has room for a few dozen. */
export const browserPhotoStore: PhotoStore = {
  getPhotoUri: (name) => localStorage.getItem(PHOTO_KEY_PREFIX + name) ?? "",
  copyPhoto: async (sourceUri, name) => storeBlob(name, await (await fetch(sourceUri)).blob()),
  readPhoto: async (name) => {
    const dataUrl = localStorage.getItem(PHOTO_KEY_PREFIX + name);
    return dataUrl === null ? null : new Uint8Array(await (await fetch(dataUrl)).arrayBuffer());
  },
  writePhoto: (name, bytes) =>
    storeBlob(name, new Blob([new Uint8Array(bytes)], { type: "image/jpeg" })),
  deletePhoto: async (name) => localStorage.removeItem(PHOTO_KEY_PREFIX + name),
  listPhotoNames: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PHOTO_KEY_PREFIX))
      .map((key) => key.slice(PHOTO_KEY_PREFIX.length)),
};
