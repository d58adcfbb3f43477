import { failBottleWrites } from "@dev/fakes/failing-storage";
import { createFakeIdentifyClient, createMatch } from "@dev/fakes/identify-clients";
import {
  createFakeValuationClient,
  createSale,
  FAKE_VALUATION_CLIENTS,
} from "@dev/fakes/valuation-clients";
import { act, fireEvent, screen } from "expo-router/testing-library";

import {
  createCollectionServices,
  createRecord,
  readStoredRecord,
} from "../helpers/collection-fixtures";
import { advanceTime, pressButton } from "../helpers/interactions";
import { renderApp } from "../helpers/render-app";

const BOTTLE_ID = "bottle-1";
const RESPONSE_DELAY_MS = 1000;
const valuationClient = createFakeValuationClient(
  { sales: [createSale(30000)] },
  RESPONSE_DELAY_MS,
);

async function renderBottle(record = createRecord(), overrides = {}) {
  const { services } = await renderApp({
    url: `/bottle/${BOTTLE_ID}`,
    services: { ...createCollectionServices([record]), valuationClient, ...overrides },
  });
  return { services, readRecord: () => readStoredRecord(services.storage, BOTTLE_ID) };
}

function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

test("shows the identification and the dated value", async () => {
  await renderBottle();

  for (const text of ["Springbank", "15 Year Old", "Campbeltown", "46%", "£220"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText(/Valued 4 Jan 2027/)).toBeOnTheScreen();
});

test("pressing the photo enlarges it", async () => {
  await renderBottle(createRecord({ photoPath: "bottle-1.jpg" }));

  await pressButton(/photo$/i);

  expect(screen.getByLabelText("Photo of Springbank 15 Year Old")).toBeOnTheScreen();
});

test("an unknown id leads to the collection", async () => {
  await renderApp({ url: "/bottle/unknown" });

  await pressButton("Go to Collection");

  expect(screen).toHavePathname("/collection");
});

describe("editing", () => {
  test("notes are stored as they are typed", async () => {
    const { readRecord } = await renderBottle();

    await typeText("Notes", "Top shelf");

    expect((await readRecord()).bottle.notes).toBe("Top shelf");
  });

  test("notes stop at 500 characters", async () => {
    const { readRecord } = await renderBottle();

    await typeText("Notes", "a".repeat(501));

    expect((await readRecord()).bottle.notes).toHaveLength(500);
  });

  test("notes that failed to save stay in the field and can be retried", async () => {
    const { storage } = createCollectionServices([createRecord()]);
    const { services, readRecord } = await renderBottle(undefined, {
      storage: failBottleWrites(storage),
    });
    await typeText("Notes", "Top shelf");
    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();

    services.storage.setItem = storage.setItem;
    await pressButton("Try again");

    expect((await readRecord()).bottle.notes).toBe("Top shelf");
    expect(screen.queryByText(/Couldn't save that/)).toBeNull();
  });

  test("a write that fails after leaving the screen is shown", async () => {
    const { services } = await renderBottle();
    const write = { reject: null };
    services.storage.setItem = () => new Promise((_resolve, reject) => (write.reject = reject));
    await typeText("Notes", "Top shelf");
    await pressButton("Back");

    await act(async () => write.reject(new Error("Injected write failure")));

    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  });

  test.each([
    [1, "Decrease quantity"],
    [99, "Increase quantity"],
  ])("at a quantity of %i, %s is disabled", async (quantity, name) => {
    await renderBottle(createRecord({ quantity }));

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });
});

describe("the price paid", () => {
  const PAID_RECORD = createRecord({ pricePaid: { amount: 20000, currency: "GBP" } });

  test("is stored with its currency and shows the gain", async () => {
    const { readRecord } = await renderBottle();

    await typeText("Price paid per bottle", "200,00");

    expect((await readRecord()).bottle.pricePaid).toEqual({ amount: 20000, currency: "GBP" });
    expect(screen.getByText("Up £20 (10%)")).toBeOnTheScreen();
  });

  test("shows the loss of all bottles", async () => {
    await renderBottle(createRecord({ quantity: 2 }));

    await typeText("Price paid per bottle", "275");

    expect(screen.getByText("Down £110 (20%)")).toBeOnTheScreen();
  });

  test("converts from another currency", async () => {
    await renderBottle(PAID_RECORD);

    await pressButton("Currency paid in: GBP");
    await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Euro" })));

    expect(screen.getByText("Up £60 (38%)")).toBeOnTheScreen();
  });

  test("is removed when the field is emptied", async () => {
    const { readRecord } = await renderBottle(PAID_RECORD);

    await typeText("Price paid per bottle", "");

    expect((await readRecord()).bottle.pricePaid).toBeNull();
  });

  test("is unchanged by invalid text", async () => {
    const { readRecord } = await renderBottle(PAID_RECORD);

    await typeText("Price paid per bottle", "2..0");

    expect(await readRecord()).toEqual(PAID_RECORD);
  });
});

describe("Refresh value", () => {
  test("appends a snapshot and records the new total", async () => {
    const { services, readRecord } = await renderBottle();

    await pressButton("Refresh value");
    await advanceTime(RESPONSE_DELAY_MS);

    const record = await readRecord();
    expect([record.snapshot.typical, record.earlierSnapshots.length]).toEqual([30000, 1]);
    const keys = await services.storage.getAllKeys();
    const pointKey = keys.findLast((key) => key.includes(":value-point:"));
    expect(JSON.parse(await services.storage.getItem(pointKey)).total).toBe(30000);
  });

  test.each([
    ["timeout", /Couldn't refresh the value/],
    ["not found", /no longer in the catalogue/],
  ])("keeps the last value after a %s error", async (scenario, message) => {
    await renderBottle(undefined, { valuationClient: FAKE_VALUATION_CLIENTS[scenario] });

    await pressButton("Refresh value");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText("£220")).toBeOnTheScreen();
  });

  test("a late response keeps an edit made meanwhile", async () => {
    const { readRecord } = await renderBottle();

    await pressButton("Refresh value");
    await typeText("Notes", "Top shelf");
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await readRecord()).toMatchObject({
      bottle: { notes: "Top shelf" },
      snapshot: { typical: 30000 },
    });
  });

  test("a late response does not revive a deleted bottle", async () => {
    const { readRecord } = await renderBottle();

    await pressButton("Refresh value");
    await pressButton("Delete bottle");
    await pressButton("Delete");
    await advanceTime(RESPONSE_DELAY_MS);

    expect(await readRecord()).toBeNull();
  });
});

describe("Delete", () => {
  test("returns to a collection without the bottle", async () => {
    await renderApp({ url: "/collection", services: createCollectionServices([createRecord()]) });
    await pressButton(/^Springbank/);

    await pressButton("Delete bottle");
    await pressButton("Delete");

    expect(screen).toHavePathname("/collection");
    expect(screen.getByText("No bottles yet")).toBeOnTheScreen();
  });

  test("Cancel keeps the bottle", async () => {
    const { readRecord } = await renderBottle();

    await pressButton("Delete bottle");
    await pressButton("Cancel");

    expect(await readRecord()).toEqual(createRecord());
  });
});

describe("Change match", () => {
  const identifyClient = createFakeIdentifyClient([
    createMatch({ expression: "18 Year Old", ageYears: 18, catalogId: "springbank-18" }),
  ]);

  async function chooseOtherBottling() {
    fireEvent.changeText(await screen.findByLabelText("Search by name"), "springbank 18");
    await advanceTime(1000);
    await pressButton(/Springbank 18 Year Old/);
    await advanceTime(RESPONSE_DELAY_MS);
  }

  test("keeps photo, notes and quantity, and replaces the snapshots", async () => {
    const ownFields = { photoPath: "bottle-1.jpg", notes: "Top shelf", quantity: 3 };
    const { readRecord } = await renderBottle(createRecord(ownFields), { identifyClient });

    await pressButton(/Change match/);
    await chooseOtherBottling();

    expect(screen.getByRole("heading", { name: "18 Year Old" })).toBeOnTheScreen();
    expect(await readRecord()).toMatchObject({
      bottle: { ...ownFields, catalogId: "springbank-18" },
      snapshot: { typical: 30000 },
      earlierSnapshots: [],
    });
  });

  test("gives a price to a bottle without a catalogId", async () => {
    await renderBottle(createRecord({ catalogId: null }, null), { identifyClient });

    await pressButton("Find a match");
    await chooseOtherBottling();

    expect(screen.getAllByText("£300")[0]).toBeOnTheScreen();
  });
});
