import {
  createFakeIdentifyClient,
  createMatch,
  FAKE_IDENTIFY_CLIENTS,
} from "@dev/fakes/identify-clients";
import {
  createFakeValuationClient,
  createSale,
  createValuation,
  FAKE_VALUATION_CLIENTS,
} from "@dev/fakes/valuation-clients";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { ApiError } from "@/lib/api/api-error";

import { createCollectionServices, createRecord } from "../helpers/collection-fixtures";
import { advanceTime, pressButton } from "../helpers/interactions";
import { renderApp } from "../helpers/render-app";
import { readStoredRecords, scanFromGallery } from "../helpers/scan-flow";
import { createFakeConnectivity } from "../helpers/test-services";

const PRICES = { "springbank-15": 22_000, "springbank-18": 40_000, "springbank-15-1990s": 90_000 };

/** Answers with the bottling's entry in PRICES, after its entry in `delaysMs`. */
function createPriceListClient(delaysMs = {}) {
  return {
    getValuation: async (catalogId) => {
      await new Promise((resolve) => setTimeout(resolve, delaysMs[catalogId] ?? 0));
      return createValuation({ sales: [], retail: PRICES[catalogId] });
    },
  };
}

async function typeAskingPrice(text) {
  fireEvent.changeText(await screen.findByLabelText("Asking price"), text);
}

describe("value", () => {
  test("acceptance check 3: 12 sales show the match, median, count, range and listings", async () => {
    const { services } = await scanFromGallery({
      valuationClient: FAKE_VALUATION_CLIENTS["12 sales"],
    });

    await pressButton("View auction listings");

    for (const text of [
      "Springbank",
      "94% · High",
      "£220",
      /^12 sales · last 24 months/,
      "Low £170",
      "High £290",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(services.links.openInAppBrowser).toHaveBeenCalledWith("https://example.com/listings");
  });

  test("acceptance check 4: no sales show the retail price", async () => {
    await scanFromGallery({ valuationClient: FAKE_VALUATION_CLIENTS["retail only"] });

    expect(await screen.findByText("Typical retail — no auction sales")).toBeOnTheScreen();
    expect(screen.getByText("£68")).toBeOnTheScreen();
  });

  test("acceptance check 5: 5-year-old sales give no price", async () => {
    await scanFromGallery({ valuationClient: FAKE_VALUATION_CLIENTS["5-year-old sales"] });

    expect(await screen.findByText("No price data")).toBeOnTheScreen();
    expect(screen.queryByText(/£\d/)).toBeNull();
  });

  test("acceptance check 5: 5-year-old sales give way to the retail price", async () => {
    await scanFromGallery({
      valuationClient: createFakeValuationClient({ sales: [createSale(9000, 60)], retail: 6800 }),
    });

    expect(await screen.findByText("£68")).toBeOnTheScreen();
  });

  test("the card names its source, the bottle size and the condition", async () => {
    await scanFromGallery();

    expect(
      await screen.findByText(
        /^Source: Sample data\. For a sealed 700 ml bottle\. The box and fill level/,
      ),
    ).toBeOnTheScreen();
  });

  test.each(["12 sales", "retail only", "no price", "slow", "failure"])(
    "the disclaimer is shown with %s",
    async (name) => {
      await scanFromGallery({ valuationClient: FAKE_VALUATION_CLIENTS[name] });
      await advanceTime(100);

      expect(screen.getByText(/Guidance only/)).toBeOnTheScreen();
    },
  );

  test("fewer than 3 sales are called thin", async () => {
    await scanFromGallery({ valuationClient: FAKE_VALUATION_CLIENTS["1 sale"] });

    expect(await screen.findByText(/Thin estimate/)).toBeOnTheScreen();
  });

  test("a failed price keeps the identification and can be retried", async () => {
    const getValuation = jest.fn().mockRejectedValue(new ApiError("timeout"));
    await scanFromGallery({ valuationClient: { getValuation } });
    await screen.findByText("Price unavailable — retry");
    expect(screen.getByText("94% · High")).toBeOnTheScreen();
    getValuation.mockResolvedValue(createValuation());

    await pressButton("Price unavailable — retry");

    expect(await screen.findByText("£220")).toBeOnTheScreen();
  });

  test("a price that was chosen offline loads on reconnection", async () => {
    const connectivity = createFakeConnectivity();
    await scanFromGallery({ connectivity, valuationClient: createPriceListClient() });
    await screen.findByText("£220");
    act(() => connectivity.setIsOnline(false));
    await pressButton(/Springbank 18/);
    expect(screen.getByText(/The price will load when you reconnect/)).toBeOnTheScreen();

    act(() => connectivity.setIsOnline(true));

    expect(await screen.findByText("£400")).toBeOnTheScreen();
  });

  test("a bottling outside the catalog gets no other bottle's price", async () => {
    const getValuation = jest.fn();

    await scanFromGallery({
      identifyClient: FAKE_IDENTIFY_CLIENTS["not in catalog"],
      valuationClient: { getValuation },
    });

    expect(await screen.findByText("No price data")).toBeOnTheScreen();
    expect(getValuation).not.toHaveBeenCalled();
  });

  test("a match outside the catalog does not advertise its price history", async () => {
    await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS["not in catalog"] });

    await screen.findByText("No price data");
    expect(screen.queryByText("See how the price has moved")).toBeNull();
  });

  test("a misread name outside the catalog is corrected and saved with the photo", async () => {
    const { services } = await scanFromGallery({
      identifyClient: createFakeIdentifyClient([
        createMatch({ distillery: "Sprinqbank", catalogId: null }),
      ]),
    });
    await pressButton("Correct the details");
    fireEvent.changeText(screen.getByDisplayValue("Sprinqbank"), "Springbank");
    fireEvent.changeText(screen.getByDisplayValue("15"), "18");

    await pressButton("Save to collection");

    const [{ bottle }] = await readStoredRecords(services.storage);
    expect(bottle).toMatchObject({
      distillery: "Springbank",
      expression: "18 Year Old",
      abv: 46,
      photoPath: expect.any(String),
    });
  });

  test("correcting a name keeps the region, cask, batch and size", async () => {
    const details = { region: "Campbeltown", cask: "Rum", bottling: "Batch 4", volumeMl: 1000 };
    const { services } = await scanFromGallery({
      matches: [createMatch({ ...details, distillery: "Sprinqbank", catalogId: null })],
    });
    await pressButton("Correct the details");
    fireEvent.changeText(screen.getByDisplayValue("Sprinqbank"), "Springbank");

    await pressButton("Save to collection");

    const [{ bottle }] = await readStoredRecords(services.storage);
    expect(bottle).toMatchObject({ ...details, distillery: "Springbank" });
  });

  test("a retail price names its market in words", async () => {
    await scanFromGallery({ valuationClient: FAKE_VALUATION_CLIENTS["retail only"] });

    expect(await screen.findByText(/^British Columbia, Canada · /)).toBeOnTheScreen();
  });

  test("a listings link without HTTPS is not offered", async () => {
    await scanFromGallery({
      valuationClient: createFakeValuationClient({ listingsUrl: "http://example.com" }),
    });

    await screen.findByText("£220");
    expect(screen.queryByText("View auction listings")).toBeNull();
  });

  test("the latest sale opens the sales inside the window, with their links", async () => {
    const sales = [createSale(30_000, 1), createSale(10_000, 2), createSale(77_700, 25)];
    const { services } = await scanFromGallery({
      valuationClient: createFakeValuationClient({ sales }),
    });

    await pressButton(/Latest sale/);
    await pressButton(/£100/);

    expect(screen.queryByText("£777")).toBeNull();
    expect(services.links.openInAppBrowser).toHaveBeenCalledWith(sales[1].url);
  });
});

describe("match", () => {
  test("low confidence shows a warning", async () => {
    await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS.low });

    await screen.findByText("£220");
    expect(screen.getByText("34% · Low")).toBeOnTheScreen();
    expect(screen.getByText(/Try a clearer photo/)).toBeOnTheScreen();
  });

  test.each([
    ["no match", []],
    ["a sole match below 0.3", [createMatch({ confidence: 0.29 })]],
  ])("%s is not identified", async (_name, matches) => {
    await scanFromGallery({ matches });

    expect(await screen.findByText("Couldn't identify this bottle")).toBeOnTheScreen();
  });

  test("an alternative gets its own price and no confidence figure", async () => {
    await scanFromGallery({ valuationClient: createPriceListClient() });

    await pressButton(/Springbank 18/);

    expect(await screen.findByText("£400")).toBeOnTheScreen();
    expect(screen.getByText("Your choice")).toBeOnTheScreen();
    expect(screen.queryByText(/% · Low/)).toBeNull();
  });

  test("a late price for the previous selection is not shown", async () => {
    await scanFromGallery({
      valuationClient: createPriceListClient({ "springbank-15": 3000, "springbank-18": 6000 }),
    });
    await pressButton(/Springbank 18/);

    await advanceTime(4000);

    expect(screen.queryByText("£220")).toBeNull();
    expect(screen.getByText("Looking up the price…")).toBeOnTheScreen();
  });

  test("choosing an era changes the price", async () => {
    await scanFromGallery({
      identifyClient: FAKE_IDENTIFY_CLIENTS["several eras"],
      valuationClient: createPriceListClient(),
    });

    fireEvent.press(await screen.findByRole("radio", { name: "1990s" }));

    expect(await screen.findByText("£900")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "1990s" })).toBeChecked();
  });

  test("a link to Result without a scan opens Scan", async () => {
    const { getPathname } = await renderApp({ url: "/result" });

    await screen.findByText("Turn on camera");
    expect(getPathname()).toBe("/");
  });
});

describe("asking price", () => {
  test.each(["185", "185,00", "١٨٥"])("%s is compared with the typical price", async (text) => {
    await scanFromGallery();

    await typeAskingPrice(text);

    expect(screen.getByText("16% below typical")).toBeOnTheScreen();
    expect(screen.getByText(/exclude the buyer's premium and shipping/)).toBeOnTheScreen();
  });

  test("an uncertain match gets no percentage", async () => {
    await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS.medium });

    await typeAskingPrice("185");

    expect(screen.getByText("In line with recent sales")).toBeOnTheScreen();
  });

  test("a chosen match gets a percentage", async () => {
    await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS.medium });
    await pressButton(/Springbank 18/);

    await typeAskingPrice("330");

    expect(screen.getByText("50% above typical")).toBeOnTheScreen();
  });

  test("the typed price stays when another match is chosen", async () => {
    await scanFromGallery();
    await typeAskingPrice("185");

    await pressButton(/Springbank 18/);

    expect(await screen.findByDisplayValue("185")).toBeOnTheScreen();
  });

  test("text that is no amount shows an error", async () => {
    await scanFromGallery();

    await typeAskingPrice("1.2.3");

    expect(screen.getByText("Enter an amount such as 85.50.")).toBeOnTheScreen();
  });
});

describe("saving and leaving", () => {
  test("Save stores the bottle with its price and photo, and opens it", async () => {
    const { services, getPathnameWithParams } = await scanFromGallery();
    await screen.findByText("£220");

    await pressButton("Save to collection");

    const [{ bottle, snapshot }] = await readStoredRecords(services.storage);
    expect(snapshot).toMatchObject({ kind: "auction", typical: 22_000 });
    expect(await services.photoStore.listPhotoNames()).toEqual([bottle.photoPath]);
    expect(getPathnameWithParams()).toBe(`/bottle/${bottle.id}?saved=1`);
  });

  test("a double tap saves once", async () => {
    const { services } = await scanFromGallery();
    await screen.findByText("£220");
    const button = screen.getByRole("button", { name: "Save to collection" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await readStoredRecords(services.storage)).toHaveLength(1);
  });

  test("Save works while the price is unavailable", async () => {
    const { services } = await scanFromGallery({ valuationClient: FAKE_VALUATION_CLIENTS.failure });
    await screen.findByText("Price unavailable — retry");

    await pressButton("Save to collection");

    expect(await readStoredRecords(services.storage)).toMatchObject([{ snapshot: null }]);
  });

  test("Save while the price is loading stores that price", async () => {
    const { services } = await scanFromGallery({
      valuationClient: createFakeValuationClient({}, 2000),
    });

    await pressButton("Save to collection");
    await advanceTime(2000);

    expect(await readStoredRecords(services.storage)).toMatchObject([
      { snapshot: { typical: 22_000 } },
    ]);
  });

  test("a failed save is shown and keeps the photo", async () => {
    const { services, getPathname } = await scanFromGallery();
    await screen.findByText("£220");
    services.storage.setItem = () => Promise.reject(new Error("disk full"));

    await pressButton("Save to collection");

    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(getPathname()).toBe("/result");
    expect(services.scanImages.files.size).toBe(1);
  });

  test.each(["Save to collection", "Scan again", "Back"])(
    "%s deletes the scan photo",
    async (name) => {
      const { services } = await scanFromGallery();
      await screen.findByText("£220");

      await pressButton(name);

      await waitFor(() => expect(services.scanImages.files.size).toBe(0));
    },
  );

  test("an owned bottling offers to add one to its quantity", async () => {
    const { services, getPathname } = await scanFromGallery(
      createCollectionServices([createRecord({ quantity: 2 })]),
    );
    await screen.findByText("£220");
    expect(screen.getByText("You have 2 bottles")).toBeOnTheScreen();

    await pressButton("Add one");

    expect(await readStoredRecords(services.storage)).toMatchObject([{ bottle: { quantity: 3 } }]);
    expect(getPathname()).toBe("/bottle/bottle-1");
  });
});
