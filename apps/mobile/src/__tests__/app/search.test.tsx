import { createMatch, FAKE_IDENTIFY_CLIENTS } from "@dev/fakes/identify-clients";
import { fireEvent, screen } from "expo-router/testing-library";

import { ApiError } from "@/lib/api/api-error";

import { createCollectionServices, createRecord } from "../helpers/collection-fixtures";
import { advanceTime, pressButton } from "../helpers/interactions";
import { renderApp } from "../helpers/render-app";
import { readStoredRecords, scanFromGallery } from "../helpers/scan-flow";
import { createFakeConnectivity } from "../helpers/test-services";

const LAGAVULIN = createMatch({
  distillery: "Lagavulin",
  expression: "16 Year Old",
  ageYears: 16,
  catalogId: "lagavulin-16",
  confidence: 0.4,
});

function createSearchClient(photoMatches = []) {
  return {
    identifyPhoto: async () => photoMatches,
    searchByName: jest.fn(async () => [LAGAVULIN]),
  };
}

async function typeQuery(text, delayMs = 300) {
  fireEvent.changeText(await screen.findByPlaceholderText("Distillery, age or name"), text);
  await advanceTime(delayMs);
}

async function openSearch(services = {}) {
  const view = await renderApp({ services: { identifyClient: createSearchClient(), ...services } });
  await pressButton("Search by name");
  return view;
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe("search", () => {
  test("fast typing sends one request", async () => {
    const { services } = await openSearch();

    for (const text of ["l", "la", "lag"]) await typeQuery(text, 50);
    await typeQuery("lag 16 ");

    expect(await screen.findByText("Lagavulin 16 Year Old")).toBeOnTheScreen();
    expect(services.identifyClient.searchByName.mock.calls.map(([query]) => query)).toEqual([
      "lag 16",
    ]);
  });

  test("a result opens Result without a confidence figure", async () => {
    await openSearch();
    await typeQuery("lag 16");

    await pressButton(/Lagavulin 16 Year Old/);

    expect(await screen.findByText("£220")).toBeOnTheScreen();
    expect(screen.getByText("Your choice")).toBeOnTheScreen();
    expect(screen.queryByText(/40%/)).toBeNull();
  });

  test("Back from Result returns to the search results", async () => {
    await openSearch();
    await typeQuery("lag 16");
    await pressButton(/Lagavulin 16 Year Old/);
    await screen.findByText("£220");

    await pressButton("Back");

    expect(screen.getByDisplayValue("lag 16")).toBeOnTheScreen();
  });

  test.each([
    ["an unidentified photo", createSearchClient()],
    ["a wrong match", createSearchClient([createMatch()])],
    [
      "a failed scan",
      { ...createSearchClient(), identifyPhoto: FAKE_IDENTIFY_CLIENTS.failure.identifyPhoto },
    ],
  ])("a result chosen after %s is saved with the photo", async (_name, identifyClient) => {
    const { services } = await scanFromGallery({ identifyClient });
    await pressButton("Search by name");
    await typeQuery("lag 16");
    await pressButton(/Lagavulin 16 Year Old/);
    await screen.findByText("£220");

    await pressButton("Save to collection");

    expect(await readStoredRecords(services.storage)).toMatchObject([
      { bottle: { catalogId: "lagavulin-16", confidence: 1, photoPath: expect.any(String) } },
    ]);
    expect(services.scanImages.files.size).toBe(0);
  });

  test("a second search from Result replaces its match", async () => {
    const { services } = await openSearch();
    await typeQuery("lag 16");
    await pressButton(/Lagavulin 16 Year Old/);
    services.identifyClient.searchByName.mockResolvedValue([createMatch()]);
    await pressButton("Search by name");
    await typeQuery("spring");

    await pressButton(/Springbank 15 Year Old/);

    await screen.findByText("£220");
    expect(screen.getByRole("heading", { name: "15 Year Old" })).toBeOnTheScreen();
    expect(screen.getAllByText("Result", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("a failed search can be retried", async () => {
    const { services } = await openSearch();
    services.identifyClient.searchByName.mockRejectedValueOnce(new ApiError("network"));
    await typeQuery("lag 16");

    await pressButton("Try again");

    expect(await screen.findByText("Lagavulin 16 Year Old")).toBeOnTheScreen();
  });

  test("offline, no request is sent", async () => {
    const { services } = await openSearch({ connectivity: createFakeConnectivity(false) });

    await typeQuery("lag 16");

    expect(screen.getByRole("heading", { name: "You're offline" })).toBeOnTheScreen();
    expect(services.identifyClient.searchByName).not.toHaveBeenCalled();
  });

  test("Change match replaces the bottling and returns to the bottle", async () => {
    const { services, getPathname } = await renderApp({
      url: "/bottle/bottle-1",
      services: {
        identifyClient: createSearchClient(),
        ...createCollectionServices([createRecord({ notes: "Gift" })]),
      },
    });
    await pressButton(/Change match/);
    await typeQuery("lag 16");

    await pressButton(/Lagavulin 16 Year Old/);

    expect(await readStoredRecords(services.storage)).toMatchObject([
      { bottle: { catalogId: "lagavulin-16", notes: "Gift" } },
    ]);
    expect(getPathname()).toBe("/bottle/bottle-1");
  });
});

describe("entry by hand", () => {
  async function openManualEntry() {
    const view = await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS["no match"] });
    await pressButton("Search by name");
    await typeQuery("Glen Nowhere");
    await screen.findByText("No whisky found");
    await pressButton("Enter by hand");
    return view;
  }

  test("the bottle is saved unpriced with the scan's photo", async () => {
    const { services, getPathname } = await openManualEntry();
    fillField("Age in years (optional)", "12");

    await pressButton("Save to collection");

    const [{ bottle, snapshot }] = await readStoredRecords(services.storage);
    expect(bottle).toMatchObject({
      distillery: "Glen Nowhere",
      ageYears: 12,
      catalogId: null,
      photoPath: expect.any(String),
    });
    expect(snapshot).toBeNull();
    expect(getPathname()).toBe(`/bottle/${bottle.id}`);
    expect(services.scanImages.files.size).toBe(0);
  });

  test("Back from the saved bottle skips the form", async () => {
    const { getPathname } = await openManualEntry();
    fillField("Age in years (optional)", "12");
    await pressButton("Save to collection");

    await pressButton("Back");

    expect(getPathname()).toBe("/");
  });

  test("an entry from Change match renames the saved bottle", async () => {
    const { services, getPathname } = await renderApp({
      url: "/bottle/bottle-1",
      services: createCollectionServices([createRecord()]),
    });
    await pressButton(/Change match/);
    await pressButton("Enter by hand");
    fillField("Distillery or brand", "Glen Nowhere");

    await pressButton("Save");

    expect(await readStoredRecords(services.storage)).toMatchObject([
      { bottle: { id: "bottle-1", distillery: "Glen Nowhere", catalogId: null }, snapshot: null },
    ]);
    expect(getPathname()).toBe("/bottle/bottle-1");
  });

  test("an invalid field shows its error and saves nothing", async () => {
    const { services } = await openManualEntry();
    fillField("ABV % (optional)", "4");

    await pressButton("Save to collection");

    expect(screen.getByText("Enter a strength from 20 to 95.")).toBeOnTheScreen();
    expect(await readStoredRecords(services.storage)).toEqual([]);
  });

  test.each([
    ["Keep editing", "/manual-entry"],
    ["Discard", "/search"],
  ])("leaving with typed text asks first, and %s leads to %s", async (answer, expectedPath) => {
    const { getPathname } = await openManualEntry();
    fillField("Age in years (optional)", "12");
    await pressButton("Back");

    await pressButton(answer);

    expect(getPathname()).toBe(expectedPath);
  });
});
