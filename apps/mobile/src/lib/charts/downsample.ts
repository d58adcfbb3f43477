import { type ChartPoint, findExtremes } from "./chart-point";
import { getTimeRatio } from "./time-axis";

const BUCKET_COUNT = 40;
export const MAX_DRAWN_POINT_COUNT = 4 * BUCKET_COUNT;

/**
 * Keeps the first, last, lowest and highest point of each time bucket (M4 aggregation), so the
 * line keeps its peaks and steps. The chart library mounts views for every point it is given.
 */
export function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  if (points.length <= MAX_DRAWN_POINT_COUNT) return points;

  const buckets = Array.from({ length: BUCKET_COUNT }, (): ChartPoint[] => []);
  for (const point of points) {
    const index = Math.floor(getTimeRatio(points, point.time) * BUCKET_COUNT);
    buckets[Math.min(index, BUCKET_COUNT - 1)]!.push(point);
  }
  return buckets.flatMap((bucket) => {
    if (bucket.length === 0) return [];
    const { low, high } = findExtremes(bucket);
    const keptPoints = [bucket[0], low, high, bucket[bucket.length - 1]];
    return bucket.filter((point) => keptPoints.includes(point));
  });
}
