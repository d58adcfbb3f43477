import { createMemoryStorage } from "@dev/fakes/memory-storage";
import { createFakeValuationClient, FAKE_VALUATION_CLIENTS } from "@dev/fakes/valuation-clients";
import { formatISO, subDays } from "date-fns";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import {
  createCollectionEntries,
  createCollectionServices,
  createRecord,
  getBottleKey,
  UNPRICED,
} from "../helpers/collection-fixtures";
import { pressButton } from "../helpers/interactions";
import { createProUserServices } from "../helpers/pro-services";
import { renderApp } from "../helpers/render-app";
import { createFakeConnectivity } from "../helpers/test-services";

const HISTORY = [
  { month: "2025-03", median: 18000, count: 2 },
  { month: "2025-04", median: 25000, count: 1 },
  { month: "2026-11", median: 22000, count: 4 },
];
const HISTORY_SUMMARY =
  "Chart from Mar 2025 to Nov 2026. It starts at £180 and ends at £220. The lowest value is £180 and the highest is £250.";

/** Jest computes no layout, and the chart draws only once it has a width. */
async function layOutChart() {
  const nativeEvent = { layout: { width: 280, height: 132 } };
  fireEvent(await screen.findByTestId("chart-plot"), "layout", { nativeEvent });
}

describe("price history", () => {
  function openBottle(overrides = {}) {
    const services = {
      ...createProUserServices(),
      ...createCollectionServices([createRecord()]),
      valuationClient: createFakeValuationClient({ history: HISTORY }),
      ...overrides,
    };
    return renderApp({ url: "/bottle/bottle-1", services });
  }

  test("a free user's teaser opens the paywall", async () => {
    await openBottle({ secureStorage: createMemoryStorage() });

    fireEvent.press(await screen.findByRole("button", { name: /See how the price has moved/ }));

    expect(screen).toHavePathname("/paywall");
  });

  test("acceptance check 10: one price point is a dot with the Limited data note", async () => {
    await openBottle({ valuationClient: FAKE_VALUATION_CLIENTS["1 sale"] });

    await layOutChart();

    expect(screen.getByRole("heading", { name: "Price history" })).toBeOnTheScreen();
    expect(screen.getByText("Limited data")).toBeOnTheScreen();
    expect(screen.getByTestId("chart-dot")).toBeOnTheScreen();
    expect(screen.queryByTestId("area-line")).toBeNull();
  });

  test("a full history is a line with a text summary", async () => {
    await openBottle();

    await layOutChart();

    expect(screen.getByLabelText(HISTORY_SUMMARY)).toBeOnTheScreen();
    expect(screen.getByTestId("area-line")).toBeOnTheScreen();
    expect(screen.queryByText("Limited data")).toBeNull();
  });

  test("a history without recent sales names its source", async () => {
    const overrides = { sales: [], history: HISTORY, historySourceNames: ["Alpine Bids"] };
    await openBottle({ valuationClient: createFakeValuationClient(overrides) });

    expect(await screen.findByText("Source: Alpine Bids")).toBeOnTheScreen();
  });

  test("the card stays visible without any sale", async () => {
    await openBottle({ valuationClient: FAKE_VALUATION_CLIENTS["retail only"] });

    expect(await screen.findByText("No auction sales to chart yet.")).toBeOnTheScreen();
  });

  test("the history is shown offline after a restart", async () => {
    const { services, unmount } = await openBottle();
    await screen.findByLabelText(HISTORY_SUMMARY);
    unmount();

    await openBottle({ ...services, connectivity: createFakeConnectivity(false) });

    expect(await screen.findByLabelText(HISTORY_SUMMARY)).toBeOnTheScreen();
    expect(screen.getByText(/As of /)).toBeOnTheScreen();
  });

  test("offline without a cached history, the card says what to do", async () => {
    await openBottle({ connectivity: createFakeConnectivity(false) });

    expect(await screen.findByText(/Go online once/)).toBeOnTheScreen();
  });

  test("a failed history can be reloaded", async () => {
    const valuationClient = { ...FAKE_VALUATION_CLIENTS.failure };
    await openBottle({ valuationClient });
    const reloadButton = await screen.findByRole("button", { name: "Reload history" });

    Object.assign(valuationClient, createFakeValuationClient({ history: HISTORY }));
    fireEvent.press(reloadButton);

    expect(await screen.findByLabelText(HISTORY_SUMMARY)).toBeOnTheScreen();
  });

  test("the cached history of a deleted bottle is removed", async () => {
    const staleKey = "dramworth:v1:price-history:deleted-bottling";
    const storage = createMemoryStorage({
      ...createCollectionEntries([createRecord()]),
      [staleKey]: "{}",
    });

    await openBottle({ storage });

    await waitFor(async () => expect(await storage.getItem(staleKey)).toBeNull());
  });
});

describe("collection value", () => {
  const RECORDS = [
    createRecord({ id: "single", distillery: "Macallan" }, { typical: 30000 }),
    createRecord({ id: "pair", quantity: 2 }),
    createRecord({ id: "unpriced", distillery: "Caol Ila" }, UNPRICED),
  ];

  function createPoint(daysAgo, total) {
    const date = formatISO(subDays(new Date(), daysAgo), { representation: "date" });
    return { date, total, currency: "GBP" };
  }

  // Offline, so that the launch records no point of its own.
  function openCollectionValue(valuePoints, overrides = {}) {
    const services = {
      ...createProUserServices(),
      ...createCollectionServices(RECORDS, { valuePoints }),
      connectivity: createFakeConnectivity(false),
      ...overrides,
    };
    return renderApp({ url: "/collection-value", services });
  }

  test.each([
    ["1M", "£400"],
    ["6M", "£300"],
    ["1Y", "£200"],
    ["All", "£100"],
  ])("the range %s starts at %s", async (range, expectedValue) => {
    const totalsByDaysAgo = [
      [500, 10000],
      [300, 20000],
      [100, 30000],
      [20, 40000],
      [0, 74000],
    ];
    await openCollectionValue(
      totalsByDaysAgo.map(([daysAgo, total]) => createPoint(daysAgo, total)),
    );

    fireEvent.press(await screen.findByRole("radio", { name: range }));

    expect(
      screen.getByLabelText(new RegExp(`starts at ${expectedValue} and ends at £740`)),
    ).toBeOnTheScreen();
  });

  test("today's point follows the total after a deletion", async () => {
    await openCollectionValue([createPoint(1, 70000), createPoint(0, 74000)]);

    await pressButton(/Macallan/);
    await pressButton("Delete bottle");
    await pressButton("Delete");

    expect(await screen.findByLabelText(/starts at £700 and ends at £440/)).toBeOnTheScreen();
  });

  test("today's point keeps its recorded total while a bottle is unreadable", async () => {
    const valuePoints = [createPoint(1, 70000), createPoint(0, 74000)];
    const storage = createMemoryStorage({
      ...createCollectionEntries(RECORDS, { valuePoints }),
      [getBottleKey("single")]: "{",
    });

    await openCollectionValue(valuePoints, { storage });

    expect(await screen.findByLabelText(/starts at £700 and ends at £740/)).toBeOnTheScreen();
  });

  test("fewer than 2 points show a hint instead of a chart", async () => {
    await openCollectionValue([createPoint(0, 74000)]);

    expect(await screen.findByText("Value will chart as you refresh prices")).toBeOnTheScreen();
    expect(screen.queryByTestId("chart-plot")).toBeNull();
  });

  test("a series of zeros is drawn", async () => {
    await openCollectionValue([createPoint(2, 0), createPoint(1, 0)]);

    await layOutChart();

    expect(screen.getByTestId("area-line")).toBeOnTheScreen();
  });

  test("the most valuable bottles are ranked by line total", async () => {
    await openCollectionValue([]);

    const rows = await screen.findAllByRole("button", { name: /Year Old/ });

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Springbank.*£440/);
    expect(rows[1]).toHaveTextContent(/Macallan.*£300/);
  });

  test("a free user is offered Pro instead of the chart", async () => {
    const valuePoints = [createPoint(1, 100), createPoint(0, 200)];
    await openCollectionValue(valuePoints, { secureStorage: createMemoryStorage() });

    expect(await screen.findByRole("button", { name: "Get Dramworth Pro" })).toBeOnTheScreen();
    expect(screen.queryByTestId("chart-plot")).toBeNull();
  });
});
