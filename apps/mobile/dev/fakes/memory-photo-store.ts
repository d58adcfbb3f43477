import type { PhotoStore } from "@/services/photo-store";

/** `copyPhoto` stores the source URI's text in place of the image. */
export function createMemoryPhotoStore(entries: Record<string, Uint8Array> = {}): PhotoStore {
  const photos = new Map(Object.entries(entries));
  return {
    getPhotoUri: (name) => `file:///photos/${name}`,
    copyPhoto: async (sourceUri, name) =>
      void photos.set(name, new TextEncoder().encode(sourceUri)),
    readPhoto: async (name) => photos.get(name) ?? null,
    writePhoto: async (name, bytes) => void photos.set(name, bytes),
    deletePhoto: async (name) => void photos.delete(name),
    listPhotoNames: async () => [...photos.keys()],
  };
}
