import { createMemoryPhotoStore } from "@dev/fakes/memory-photo-store";

export function createCollectionTestServices() {
  return { photoStore: createMemoryPhotoStore() };
}
