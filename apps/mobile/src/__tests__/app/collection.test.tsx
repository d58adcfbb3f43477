import { failBottleWrites, failKeyListing } from "@dev/fakes/failing-storage";
import { createFakeValuationClient, createSale } from "@dev/fakes/valuation-clients";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { ApiError } from "@/lib/api/api-error";

import {
  createCollectionServices,
  createRecord,
  getBottleKey,
  readStoredRecord,
  UNPRICED,
} from "../helpers/collection-fixtures";
import { advanceTime, pressButton } from "../helpers/interactions";
import { createProUserServices } from "../helpers/pro-services";
import { renderApp } from "../helpers/render-app";
import { createFakeConnectivity } from "../helpers/test-services";

const SPRINGBANK = createRecord(
  { id: "springbank", photoPath: "springbank.jpg", createdAt: "2026-03-01T12:00:00.000Z" },
  { typical: 22000, takenAt: "2026-03-01T12:00:00.000Z" },
);
const YAMAZAKI = createRecord(
  {
    id: "yamazaki",
    distillery: "Yamazaki",
    catalogId: "yamazaki-15",
    createdAt: "2026-04-01T12:00:00.000Z",
  },
  { typical: 10500 },
);
const BOWMORE = createRecord(
  {
    id: "bowmore",
    distillery: "Bowmore",
    catalogId: "bowmore-15",
    cask: "Château Margaux",
    createdAt: "2026-02-01T12:00:00.000Z",
  },
  { typical: 15000 },
);

function renderCollection(records, services = {}) {
  return renderApp({
    url: "/collection",
    services: { ...createCollectionServices(records), ...services },
  });
}

function getRow(distillery) {
  return screen.getByRole("button", { name: new RegExp(`^${distillery}`) });
}

function getListedDistilleries() {
  return screen
    .queryAllByText(/^\w+ 15 Year Old$/)
    .map((name) => name.props.children.split(" ")[0]);
}

function swipeRow(distillery) {
  return act(async () => fireEvent(getRow(distillery), "swipeableOpen"));
}

async function scanAndSaveBottle() {
  await pressButton("Choose from gallery");
  await screen.findByText("View auction listings");
  await pressButton("Save to collection");
  await screen.findByText("Saved to your collection");
}

describe("the total", () => {
  test("acceptance check 1: a fresh install shows the empty state and a total of 0", async () => {
    await renderApp();

    fireEvent.press(screen.getByRole("tab", { name: "Collection" }));

    expect(await screen.findByText("No bottles yet")).toBeOnTheScreen();
    expect(screen.getByText("£0.00")).toBeOnTheScreen();
  });

  test("acceptance check 6: two bottles at 100.00 and one at 50.00 total 250.00", async () => {
    const { services } = await renderApp({ services: { valuationClient: {} } });
    const setPrice = (hammer) =>
      Object.assign(
        services.valuationClient,
        createFakeValuationClient({ sales: [createSale(hammer)] }),
      );

    setPrice(10000);
    await scanAndSaveBottle();
    await pressButton("Increase quantity");
    await pressButton("Scan next bottle");
    setPrice(5000);
    // The first price is cached for a few minutes.
    await advanceTime(60 * 60_000);
    await scanAndSaveBottle();
    await pressButton("Scan next bottle");
    fireEvent.press(screen.getByRole("tab", { name: "Collection" }));

    expect(await screen.findByText("£250.00")).toBeOnTheScreen();
    expect(screen.getByText("3 bottles")).toBeOnTheScreen();
  });

  test("counts unpriced bottles with their quantity", async () => {
    await renderCollection([SPRINGBANK, createRecord({ quantity: 2 }, UNPRICED)]);

    expect(screen.getByText("£220.00")).toBeOnTheScreen();
    expect(screen.getByText("3 bottles · 2 unpriced")).toBeOnTheScreen();
  });

  test("opens Collection value for a Pro user", async () => {
    await renderCollection([SPRINGBANK], createProUserServices());

    await pressButton(/Total estimated worth/);

    expect(screen).toHavePathname("/collection-value");
  });

  test("opens the paywall for a free user", async () => {
    await renderCollection([SPRINGBANK]);

    await pressButton(/Total estimated worth/);

    expect(screen).toHavePathname("/paywall");
  });

  test("is recorded as a value point on launch", async () => {
    const { services } = await renderCollection([SPRINGBANK]);

    const keys = await services.storage.getAllKeys();
    const pointKey = keys.find((key) => key.includes(":value-point:"));
    expect(JSON.parse(await services.storage.getItem(pointKey))).toMatchObject({ total: 22000 });
  });
});

test("a launch while offline records no value point", async () => {
  const { services } = await renderCollection([SPRINGBANK], {
    connectivity: createFakeConnectivity(false),
  });

  expect(await services.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining(":value-point:"),
  );
});

describe("the list", () => {
  test("the empty state's button opens Scan", async () => {
    await renderCollection([]);

    await pressButton("Scan a bottle");

    expect(screen).toHavePathname("/");
  });

  test("a row opens its bottle", async () => {
    await renderCollection([SPRINGBANK]);

    await act(async () => fireEvent.press(getRow("Springbank")));

    expect(screen).toHavePathname("/bottle/springbank");
  });

  test("starts with the newest bottle", async () => {
    await renderCollection([SPRINGBANK, YAMAZAKI, BOWMORE]);

    expect(getListedDistilleries()).toEqual(["Yamazaki", "Springbank", "Bowmore"]);
  });

  test("the sort menu stores the chosen order", async () => {
    const { services } = await renderCollection([SPRINGBANK, YAMAZAKI]);

    await pressButton("Sort by: Date added");
    await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Value" })));

    expect(screen.getByRole("button", { name: "Sort by: Value" })).toBeOnTheScreen();
    expect(await services.storage.getItem("dramworth:v1:setting:collectionSort")).toBe('"value"');
  });

  test("follows the stored sort order", async () => {
    const services = createCollectionServices([SPRINGBANK, YAMAZAKI, BOWMORE]);
    await services.storage.setItem("dramworth:v1:setting:collectionSort", '"name"');

    await renderCollection([], services);

    expect(getListedDistilleries()).toEqual(["Bowmore", "Springbank", "Yamazaki"]);
  });

  test("search works offline, ignoring case and accents", async () => {
    await renderCollection([SPRINGBANK, BOWMORE], { connectivity: createFakeConnectivity(false) });

    fireEvent.changeText(screen.getByLabelText("Search your collection"), "CHATEAU");

    await waitFor(() => expect(getListedDistilleries()).toEqual(["Bowmore"]));
  });

  test("a search hides the total to leave room for the results", async () => {
    await renderCollection([SPRINGBANK]);

    fireEvent.changeText(screen.getByLabelText("Search your collection"), "Spring");

    expect(screen.queryByText("Total estimated worth")).not.toBeOnTheScreen();
  });

  test("a search without results can be cleared", async () => {
    await renderCollection([SPRINGBANK]);
    fireEvent.changeText(screen.getByLabelText("Search your collection"), "Brora");
    await screen.findByText("No matching bottles");

    await pressButton("Clear search");

    expect(getListedDistilleries()).toEqual(["Springbank"]);
  });

  test("acceptance check 12: offline, cached values show with dates and Refresh is disabled", async () => {
    await renderCollection([SPRINGBANK], { connectivity: createFakeConnectivity(false) });

    expect(getRow("Springbank")).toHaveTextContent(/£220.*1 Mar/);
    expect(screen.getByRole("button", { name: "Refresh all values" })).toBeDisabled();

    await act(async () => fireEvent.press(getRow("Springbank")));

    expect(screen.getByText(/Valued 1 Mar 2026/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Refresh value" })).toBeDisabled();
  });
});

describe("deleting", () => {
  test("acceptance check 7: Undo within 5 seconds restores the bottle", async () => {
    const { services } = await renderCollection([SPRINGBANK]);
    await swipeRow("Springbank");
    expect(screen.getByText("£0.00")).toBeOnTheScreen();

    await advanceTime(4900);
    await pressButton(/^Undo/);
    await advanceTime(10_000);

    expect(getListedDistilleries()).toEqual(["Springbank"]);
    expect(await readStoredRecord(services.storage, "springbank")).toEqual(SPRINGBANK);
  });

  test("acceptance check 7: without Undo, the bottle, its photo and its snapshots are gone", async () => {
    const { services } = await renderCollection([SPRINGBANK]);

    await swipeRow("Springbank");
    await advanceTime(5000);

    expect(screen.queryByText("Undo")).toBeNull();
    expect(await readStoredRecord(services.storage, "springbank")).toBeNull();
    expect(await services.photoStore.listPhotoNames()).toEqual([]);
  });

  test("two quick deletions each keep their own outcome", async () => {
    const { services } = await renderCollection([SPRINGBANK, YAMAZAKI]);
    await swipeRow("Springbank");
    await swipeRow("Yamazaki");

    await pressButton("Undo deleting Springbank 15 Year Old");
    await advanceTime(5000);

    expect(getListedDistilleries()).toEqual(["Springbank"]);
    expect(await readStoredRecord(services.storage, "yamazaki")).toBeNull();
  });

  test("a screen reader's Delete action deletes with undo", async () => {
    await renderCollection([SPRINGBANK]);

    await act(async () =>
      fireEvent(getRow("Springbank"), "accessibilityAction", {
        nativeEvent: { actionName: "delete" },
      }),
    );

    expect(screen.getByText("Springbank 15 Year Old deleted")).toBeOnTheScreen();
  });

  test("a failed deletion is shown and the bottle returns", async () => {
    const { storage } = createCollectionServices([SPRINGBANK]);
    await renderCollection([], { storage: failBottleWrites(storage) });

    await swipeRow("Springbank");
    await advanceTime(5000);

    expect(screen.getByText(/Couldn't delete the bottle/)).toBeOnTheScreen();
    expect(getListedDistilleries()).toEqual(["Springbank"]);
  });
});

describe("Refresh all", () => {
  const valuationClient = createFakeValuationClient({ sales: [createSale(30000)] }, 1000);

  test("shows its progress, then the new total", async () => {
    await renderCollection([SPRINGBANK, YAMAZAKI], { valuationClient });

    await pressButton("Refresh all values");
    expect(screen.getByText("Refreshing values: 0 of 2")).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByText("£600.00")).toBeOnTheScreen();
    expect(screen.getByText("2 bottles refreshed")).toBeOnTheScreen();
  });

  test("Cancel keeps the previous values", async () => {
    await renderCollection([SPRINGBANK], { valuationClient });
    await pressButton("Refresh all values");

    await pressButton("Cancel");
    await advanceTime(2000);

    expect(screen.queryByText(/Refreshing values|couldn't be refreshed/)).toBeNull();
    expect(screen.getByText("£220.00")).toBeOnTheScreen();
  });

  test("keeps what succeeded and says how many failed", async () => {
    const getValuation = (catalogId, currency) =>
      catalogId === "yamazaki-15"
        ? Promise.reject(new ApiError("not-found"))
        : valuationClient.getValuation(catalogId, currency);
    await renderCollection([SPRINGBANK, YAMAZAKI], { valuationClient: { getValuation } });

    await pressButton("Refresh all values");
    await advanceTime(1000);

    expect(screen.getByText("£405.00")).toBeOnTheScreen();
    expect(screen.getByText(/^1 bottle couldn't be refreshed/)).toBeOnTheScreen();
  });
});

describe("storage errors", () => {
  test("a failed save is shown and can be repeated", async () => {
    const { storage } = createCollectionServices([]);
    const { services } = await renderApp({ services: { storage: failBottleWrites(storage) } });
    await pressButton("Choose from gallery");
    await screen.findByText("View auction listings");
    await pressButton("Save to collection");
    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();

    services.storage.setItem = storage.setItem;
    await pressButton("Save to collection");

    expect(await screen.findByText("Saved to your collection")).toBeOnTheScreen();
  });

  test("an unreadable bottle is reported beside the others", async () => {
    const services = createCollectionServices([SPRINGBANK]);
    await services.storage.setItem(getBottleKey("truncated"), '{"bottle":');

    await renderCollection([], services);

    expect(screen.getByText(/^1 saved bottle couldn't be read/)).toBeOnTheScreen();
    expect(getListedDistilleries()).toEqual(["Springbank"]);
  });

  test("a failed load can be retried", async () => {
    const { storage } = createCollectionServices([SPRINGBANK]);
    const { services } = await renderCollection([], { storage: failKeyListing(storage) });
    expect(screen.queryByText("No bottles yet")).toBeNull();

    services.storage.getAllKeys = storage.getAllKeys;
    await pressButton("Try again");

    expect(getListedDistilleries()).toEqual(["Springbank"]);
  });
});
