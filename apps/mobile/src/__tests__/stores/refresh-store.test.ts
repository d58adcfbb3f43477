import { createValuation } from "@dev/fakes/valuation-clients";

import { ApiError } from "@/lib/api/api-error";
import { MAX_CONCURRENT_REQUESTS, MAX_CONSECUTIVE_FAILURES } from "@/lib/api/run-requests";
import { waitForDelay } from "@/lib/async/delay";

import { createRecord } from "../helpers/collection-fixtures";
import { launchStores } from "../helpers/collection-stores";

const RESPONSE_DELAY_MS = 100;

beforeEach(() => jest.useFakeTimers());

function createRecords(count) {
  return Array.from({ length: count }, (_, index) =>
    createRecord({ id: `bottle-${index}`, catalogId: `bottling-${index}` }),
  );
}

async function respondAfterDelay(_catalogId, _currency, signal) {
  await waitForDelay(RESPONSE_DELAY_MS, signal);
  return createValuation();
}

async function launchWithServer(records, respond = respondAfterDelay) {
  const getValuation = jest.fn(respond);
  const stores = await launchStores(records, { valuationClient: { getValuation } });
  return { ...stores, getValuation };
}

async function refreshAll({ refresh }) {
  const result = refresh.getState().refreshAll();
  await jest.runAllTimersAsync();
  return result;
}

test("sends one request per distinct bottling", async () => {
  const app = await launchWithServer([
    createRecord({ id: "first" }),
    createRecord({ id: "second", quantity: 2 }),
    createRecord({ id: "unmatched", catalogId: null }, null),
  ]);

  expect(await refreshAll(app)).toMatchObject({ refreshedCount: 3, failedCount: 0 });
  expect(app.getValuation).toHaveBeenCalledTimes(1);
});

test("requests the oldest values first", async () => {
  const app = await launchWithServer([
    createRecord({ id: "new", catalogId: "new" }, { takenAt: "2027-01-02T00:00:00.000Z" }),
    createRecord({ id: "old", catalogId: "old" }, { takenAt: "2026-01-02T00:00:00.000Z" }),
    createRecord({ id: "never", catalogId: "never" }, null),
  ]);

  await refreshAll(app);

  expect(app.getValuation.mock.calls.map(([id]) => id)).toEqual(["never", "old", "new"]);
});

test("skips a bottle whose deletion is pending", async () => {
  const app = await launchWithServer(createRecords(1));
  void app.collection.getState().scheduleDeletion("bottle-0");

  await refreshAll(app);

  expect(app.getValuation).not.toHaveBeenCalled();
});

test("bounds the count of concurrent requests", async () => {
  const app = await launchWithServer(createRecords(20));

  void app.refresh.getState().refreshAll();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS - 1);

  expect(app.getValuation).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUESTS);
});

test("cancelling keeps the finished bottles and counts no failure", async () => {
  const app = await launchWithServer(createRecords(20));
  const result = app.refresh.getState().refreshAll();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS * 1.5);

  app.refresh.getState().cancelRefreshAll();

  expect(await result).toMatchObject({ refreshedCount: MAX_CONCURRENT_REQUESTS, failedCount: 0 });
  const { records } = app.collection.getState();
  expect(records.filter((record) => record.earlierSnapshots.length > 0)).toHaveLength(
    MAX_CONCURRENT_REQUESTS,
  );
});

describe("under a rate limit", () => {
  const rejectAsRateLimited = (seconds) => () =>
    Promise.reject(new ApiError("rate-limited", seconds));

  test("sends nothing until Retry-After has passed, then finishes", async () => {
    const app = await launchWithServer(createRecords(20), rejectAsRateLimited(30));
    const result = app.refresh.getState().refreshAll();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(app.getValuation).toHaveBeenCalledTimes(MAX_CONCURRENT_REQUESTS);

    app.getValuation.mockImplementation(respondAfterDelay);
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ refreshedCount: 20, failedCount: 0 });
  });

  test("cancelling ends the delay at once", async () => {
    const app = await launchWithServer(createRecords(20), rejectAsRateLimited(30));
    const result = app.refresh.getState().refreshAll();
    await jest.advanceTimersByTimeAsync(1);

    app.refresh.getState().cancelRefreshAll();
    await result;

    expect(app.refresh.getState().progress).toBeNull();
  });

  test.each([30, 3600])(
    "a limit that persists with Retry-After %i ends the run",
    async (seconds) => {
      const app = await launchWithServer(createRecords(20), rejectAsRateLimited(seconds));

      expect(await refreshAll(app)).toMatchObject({ refreshedCount: 0, failedCount: 20 });
    },
  );
});

test("stops sending requests to an unavailable server", async () => {
  const app = await launchWithServer(createRecords(200), () =>
    Promise.reject(new ApiError("timeout")),
  );

  expect(await refreshAll(app)).toMatchObject({ failedCount: 200 });
  expect(app.getValuation.mock.calls.length).toBeLessThan(
    MAX_CONSECUTIVE_FAILURES + MAX_CONCURRENT_REQUESTS,
  );
});

test("unknown bottlings do not end the run", async () => {
  const app = await launchWithServer(createRecords(40), (catalogId) =>
    catalogId === "bottling-39" ? respondAfterDelay() : Promise.reject(new ApiError("not-found")),
  );

  expect(await refreshAll(app)).toMatchObject({ refreshedCount: 1, failedCount: 39 });
});

test("the list changes about once a second, not once per bottle", async () => {
  const app = await launchWithServer(createRecords(200));
  const onChange = jest.fn();
  app.collection.subscribe(onChange);

  await refreshAll(app);

  expect(onChange.mock.calls.length).toBeLessThanOrEqual(6);
});
