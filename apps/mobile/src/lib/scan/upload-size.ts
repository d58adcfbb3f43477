const MAX_EDGE_PX = 1024;

type Size = { width: number; height: number };

/** Scales the long edge down to MAX_EDGE_PX. A smaller image keeps its size. */
export function getUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
