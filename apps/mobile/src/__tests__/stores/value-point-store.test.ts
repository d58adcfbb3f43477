import { execFileSync } from "node:child_process";

import { failBottleRead, failKeyListing } from "@dev/fakes/failing-storage";

import { createCollectionServices, createRecord } from "../helpers/collection-fixtures";
import { launchStores } from "../helpers/collection-stores";

const RECORDS = [createRecord({ id: "bottle-1" }), createRecord({ id: "bottle-2" })];

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));

async function recordValuePoint({ valuePoints }) {
  await valuePoints.getState().recordValuePoint();
  return valuePoints.getState().points;
}

test("a later write on the same day replaces that day's point", async () => {
  const app = await launchStores(RECORDS);
  await recordValuePoint(app);
  await app.collection.getState().changeQuantity("bottle-1", 1);
  await recordValuePoint(app);

  const { valuePoints } = await launchStores([], app.services);

  expect(valuePoints.getState().points).toEqual([
    { date: "2027-01-10", total: 66000, currency: "GBP" },
  ]);
});

test("a new point starts at local midnight", async () => {
  const app = await launchStores(RECORDS);
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
  await recordValuePoint(app);
  jest.setSystemTime(new Date(2027, 0, 11, 0, 1));

  const points = await recordValuePoint(app);

  expect(points.map(({ date }) => date)).toEqual(["2027-01-10", "2027-01-11"]);
});

// A Jest process cannot change its time zone, so each case runs in a child process.
test.each([
  ["Asia/Tokyo", "2027-01-11T00:05:00+09:00", "2027-01-11"],
  ["America/Los_Angeles", "2027-01-10T23:55:00-08:00", "2027-01-10"],
])("in %s, a point at %s is dated %s", (timeZone, time, expectedDate) => {
  const script = `
    const { createValuePoint } = require("./src/lib/collection/value-point");
    console.log(createValuePoint([], "GBP", {}, new Date("${time}")).date);`;

  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
  });

  expect(output.trim()).toBe(expectedDate);
});

test("a point is in the display currency, converted with cached rates", async () => {
  const app = await launchStores(RECORDS);
  await app.settings.getState().saveSetting("currency", "JPY");

  expect(await recordValuePoint(app)).toMatchObject([{ total: 88000, currency: "JPY" }]);
});

test("a pending deletion is left out", async () => {
  const app = await launchStores(RECORDS);
  void app.collection.getState().scheduleDeletion("bottle-1");

  expect(await recordValuePoint(app)).toMatchObject([{ total: 22000 }]);
});

describe("no point is written", () => {
  const { storage } = createCollectionServices(RECORDS);

  test.each([
    ["after a failed load", failKeyListing(storage)],
    ["while a record is unreadable", failBottleRead(storage, "bottle-1")],
  ])("%s", async (_name, failingStorage) => {
    expect(await recordValuePoint(await launchStores([], { storage: failingStorage }))).toEqual([]);
  });

  test("while an exchange rate is missing", async () => {
    const app = await launchStores(RECORDS);
    await app.settings.getState().saveSetting("currency", "CHF");

    expect(await recordValuePoint(app)).toEqual([]);
  });

  test("before the first bottle is saved", async () => {
    expect(await recordValuePoint(await launchStores())).toEqual([]);
  });
});

test("a restore adds missing days and keeps existing ones", async () => {
  const app = await launchStores(RECORDS);
  await recordValuePoint(app);

  await app.valuePoints.getState().restorePoints([
    { date: "2027-01-10", total: 1, currency: "GBP" },
    { date: "2026-12-01", total: 2, currency: "GBP" },
  ]);

  expect(app.valuePoints.getState().points.map(({ total }) => total)).toEqual([2, 44000]);
});
