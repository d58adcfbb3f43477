import * as fc from "fast-check";

import { findExtremes, toChartPoints } from "@/lib/charts/chart-point";
import { downsamplePoints, MAX_DRAWN_POINT_COUNT } from "@/lib/charts/downsample";
import { getHistorySeries } from "@/lib/charts/price-history";
import { findNearestPoint, getTimeLabels, getTimeRatio } from "@/lib/charts/time-axis";
import { getDefaultRange, selectPointsInRange } from "@/lib/charts/time-range";
import { createValueAxis } from "@/lib/charts/value-axis";
import { createLocalizer } from "@/lib/i18n/localizer";

const NOW = new Date(2027, 0, 10, 15);
const { formatDate } = createLocalizer("en", "en-GB");

function createPoints(dates) {
  return toChartPoints(
    dates.map((date) => ({ date, amount: 100, currency: "GBP" })),
    "GBP",
    {},
  );
}

function createDailyPoints(amounts) {
  return amounts.map((amount, index) => ({ time: index * 86_400_000, amount }));
}

describe("points", () => {
  test("values convert to the display currency, and one without a rate is left out", () => {
    const values = [
      { date: "2027-01-01", amount: 1000, currency: "EUR" },
      { date: "2027-01-02", amount: 1000, currency: "ZAR" },
    ];

    expect(toChartPoints(values, "GBP", { GBP: 0.8 }).map((point) => point.amount)).toEqual([800]);
  });

  test("a price history without a rate stays in its own currency", () => {
    const history = { currency: "ZAR", months: [["2026-11", 5000, 2]] };

    expect(getHistorySeries(history, "GBP", {})).toMatchObject({
      currency: "ZAR",
      points: [{ amount: 5000 }],
    });
  });
});

describe("time axis", () => {
  const points = createPoints(["2027-01-01", "2027-01-02", "2027-01-11"]);

  test("points are spaced by date", () => {
    expect(points.map((point) => getTimeRatio(points, point.time))).toEqual([0, 0.1, 1]);
  });

  test("a single point is centred", () => {
    expect(getTimeRatio([points[0]], points[0].time)).toBe(0.5);
  });

  test.each([
    [-0.2, 0],
    [0.5, 1],
    [0.6, 2],
    [1.4, 2],
  ])("a touch at %d selects point %d", (ratio, index) => {
    expect(findNearestPoint(points, ratio)).toBe(points[index]);
  });

  test.each([
    [["2026-07-10", "2027-01-10"], "day", ["10 Jul", "10 Oct", "10 Jan"]],
    [["2026-01-10", "2027-01-10"], "day", ["Jan 2026", "Jul 2026", "Jan 2027"]],
    [["2027-01-09", "2027-01-10"], "day", ["9 Jan", "10 Jan"]],
    [["2027-01", "2027-03"], "month", ["Jan 2027", "Feb 2027", "Mar 2027"]],
    [["2026-11"], "month", ["Nov 2026"]],
  ])("the labels of %j by %s are %j", (dates, precision, expectedLabels) => {
    expect(getTimeLabels(createPoints(dates), precision, formatDate)).toEqual(expectedLabels);
  });
});

describe("value axis", () => {
  test("ticks are round amounts", () => {
    expect(createValueAxis(createDailyPoints([70_300, 87_800]), "GBP", 5).ticks).toEqual([
      90_000, 85_000, 80_000, 75_000, 70_000,
    ]);
  });

  test("a series of zeros has a non-zero range", () => {
    expect(createValueAxis(createDailyPoints([0, 0]), "GBP", 5).ticks).toEqual([100, 0]);
  });

  test("any series fits between a few whole, non-negative ticks", () => {
    const amounts = fc.array(fc.nat({ max: 1e12 }), { minLength: 1 });
    fc.assert(
      fc.property(amounts, fc.integer({ min: 2, max: 5 }), (values, sectionCount) => {
        const { min, max, ticks } = createValueAxis(createDailyPoints(values), "GBP", sectionCount);
        expect(min).toBeLessThanOrEqual(Math.min(...values));
        expect(max).toBeGreaterThanOrEqual(Math.max(...values));
        expect(ticks.length).toBeGreaterThanOrEqual(2);
        expect(ticks.length).toBeLessThanOrEqual(sectionCount + 2);
        expect(ticks.filter((tick) => tick < 0 || tick % 100 !== 0)).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("downsampling ten years of daily points", () => {
  const points = createDailyPoints(fc.sample(fc.nat(), { seed: 1, numRuns: 3650, unbiased: true }));
  const drawnPoints = downsamplePoints(points);

  test("bounds the drawn point count", () => {
    expect(drawnPoints.length).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
  });

  test("keeps both ends", () => {
    expect([drawnPoints[0], drawnPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  test("keeps the lowest and highest values", () => {
    expect(findExtremes(drawnPoints)).toEqual(findExtremes(points));
  });
});

describe("time ranges", () => {
  const points = createPoints([
    "2026-01-09",
    "2026-01-10",
    "2026-07-10",
    "2026-12-10",
    "2027-01-10",
  ]);

  test.each([
    ["oneMonth", 2],
    ["sixMonths", 3],
    ["oneYear", 4],
    ["all", 5],
  ])("%s includes its first day", (range, expectedCount) => {
    expect(selectPointsInRange(points, range, NOW)).toHaveLength(expectedCount);
  });

  test("the default is All when the last six months make no line", () => {
    expect(getDefaultRange(createPoints(["2025-03-01", "2027-01-10"]), NOW)).toBe("all");
  });
});
