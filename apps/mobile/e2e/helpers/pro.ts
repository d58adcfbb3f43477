import { PRO_STORAGE_ENTRIES } from "@dev/fakes/billing";
import { formatISO, subDays } from "date-fns";

import {
  createCollectionEntries,
  createRecord,
  UNPRICED,
} from "@/__tests__/helpers/collection-fixtures";

export const RECORDS = [
  createRecord({ id: "springbank", quantity: 2, notes: 'Boxed, "as new"' }),
  createRecord(
    { id: "macallan", distillery: "Macallan", expression: "18 Year Old Sherry Oak", ageYears: 18 },
    { typical: 26500, low: 24000, high: 31000 },
  ),
  createRecord(
    { id: "yamazaki", distillery: "Yamazaki", expression: "12 Year Old", ageYears: 12 },
    { typical: 10500, low: 9000, high: 13000 },
  ),
  createRecord(
    { id: "caol-ila", distillery: "Caol Ila", expression: "2010", ageYears: null, catalogId: null },
    UNPRICED,
  ),
];

/** One point a day, rising unevenly to the total of RECORDS. */
function createValuePoints(dayCount) {
  return Array.from({ length: dayCount }, (_, daysAgo) => ({
    date: formatISO(subDays(new Date(), daysAgo), { representation: "date" }),
    total: Math.round(
      81_000 * 0.9992 ** daysAgo - 900 * Math.sin(daysAgo / 11) - 250 * Math.sin(daysAgo / 2.7),
    ),
    currency: "GBP",
  }));
}

export function createFreeStorage() {
  return createCollectionEntries(RECORDS);
}

export function createProStorage(records = RECORDS, dayCount = 0) {
  const valuePoints = createValuePoints(dayCount);
  return { ...PRO_STORAGE_ENTRIES, ...createCollectionEntries(records, { valuePoints }) };
}

/** Holds a finger on the chart at `ratio` of its width. The returned function lifts it. */
export async function touchChart(page, ratio) {
  const plot = page.getByTestId("chart-plot");
  await plot.scrollIntoViewIfNeeded();
  await page.getByTestId("chart-dot").waitFor();
  const { x, y, width, height } = await plot.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width * ratio, y: y + height / 2 }];
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });
  return () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
