import { readFileSync } from "node:fs";

import { PHOTO_KEY_PREFIX } from "@dev/browser/browser-photo-store";
import { FAKE_UNITS_PER_EURO } from "@dev/fakes/valuation-clients";
import { createSampleRecords, createSampleValuePoints } from "@dev/sample-collections";

import { createCollectionEntries } from "@/__tests__/helpers/collection-fixtures";

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_MS = 16;
// Chromium treats a touch that was stationary for this long as having no release velocity.
const SWIPE_HOLD_MS = 100;
const SWIPE_DURATION_MS = SWIPE_STEP_COUNT * SWIPE_STEP_MS + SWIPE_HOLD_MS;

export const STORAGE_SCENARIO = "bottle storage (reads after a reload)";

const SAMPLE_PHOTO_NAMES = [
  "springbank-15",
  "macallan-18-sherry-oak",
  "yamazaki-12",
  "lagavulin-16",
];

function createSampleStorage() {
  const records = createSampleRecords();
  const photoEntries = SAMPLE_PHOTO_NAMES.map((name, index) => {
    const photo = readFileSync(`${__dirname}/../../dev/sample-photos/${name}.jpg`, "base64");
    return [PHOTO_KEY_PREFIX + records[index].bottle.photoPath, `data:image/jpeg;base64,${photo}`];
  });
  return {
    ...createCollectionEntries(records, {
      valuePoints: createSampleValuePoints(records),
      rates: { date: "2000-01-01", unitsPerEuro: FAKE_UNITS_PER_EURO },
    }),
    ...Object.fromEntries(photoEntries),
  };
}

/** Opens `path` with the developer menu's sample bottles stored. */
export function openWithSamples(app, path = "/collection", { storage, ...options } = {}) {
  return app.open(path, { ...options, storage: { ...createSampleStorage(), ...storage } });
}

export function getRow(page, name) {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

/**
 * Drags `row` towards the layout's start edge, and returns the function that ends the touch.
 * A mouse drag would also press the row, so this sends touch events.
 *
 * Explicit timestamps make the velocity independent of CPU load, and zero at the release. A moving
 * release starts a fling in Chromium, even where nothing scrolls, and the tap that cancels a fling
 * produces no `click`, which react-native-web needs for `onPress`.
 */
export async function dragRow(page, row, distance) {
  await row.hover();
  const box = await row.boundingBox();
  const direction = (await page.evaluate(() => document.dir)) === "rtl" ? 1 : -1;
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now() - SWIPE_DURATION_MS;
  const sendTouch = (type, offset, elapsedMs) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      timestamp: (startTimeMs + elapsedMs) / 1000,
      touchPoints: [{ x: box.x + box.width / 2 + direction * offset, y: box.y + box.height / 2 }],
    });

  await sendTouch("touchStart", 0, 0);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await sendTouch("touchMove", (distance * step) / SWIPE_STEP_COUNT, step * SWIPE_STEP_MS);
  }
  return () => sendTouch("touchEnd", distance, SWIPE_DURATION_MS);
}

export async function swipeRow(page, row, distance = 170) {
  const endTouch = await dragRow(page, row, distance);
  await endTouch();
}

/** A viewport change closes an open menu, so this first waits for that. */
export async function openMenu(page, button) {
  const firstOption = page.getByRole("radio").first();
  await firstOption.waitFor({ state: "detached" });
  await button.click();
  await firstOption.hover();
}
