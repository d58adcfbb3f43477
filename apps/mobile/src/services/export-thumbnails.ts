import type { Bottle } from "@/lib/collection/bottle";

import type { Services } from "./services";

// Bounds how many decoded photos are in memory at once.
const BATCH_SIZE = 8;

/** Returns base64 JPEGs by bottle id. A missing or unreadable photo does not fail the export. */
export async function createThumbnails(
  bottles: Bottle[],
  { documentSharing, photoStore }: Pick<Services, "documentSharing" | "photoStore">,
  onProgress: (ratio: number) => void,
  signal: AbortSignal,
): Promise<Map<string, string>> {
  const thumbnails = new Map<string, string>();
  const photos = bottles.flatMap(({ id, photoPath }) => (photoPath ? { id, photoPath } : []));

  for (let start = 0; start < photos.length && !signal.aborted; start += BATCH_SIZE) {
    onProgress(start / photos.length);
    await Promise.allSettled(
      photos.slice(start, start + BATCH_SIZE).map(async ({ id, photoPath }) => {
        const photoUri = photoStore.getPhotoUri(photoPath);
        thumbnails.set(id, await documentSharing.createThumbnail(photoUri));
      }),
    );
  }
  return thumbnails;
}
