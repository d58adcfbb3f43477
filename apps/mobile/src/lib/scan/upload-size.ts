const MAX_EDGE_PX = 1024;

type Size = { width: number; height: number };

function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * Returns the sizes to resize through, ending with a long edge of MAX_EDGE_PX, or [] for an image
 * that is no larger. Android samples 2 × 2 pixels, so a step below half would alias small print.
 */
export function getResizeSteps(size: Size): Size[] {
  const steps: Size[] = [];
  for (let scale = MAX_EDGE_PX / Math.max(size.width, size.height); scale < 1; scale *= 2) {
    steps.unshift(scaleSize(size, scale));
  }
  return steps;
}
