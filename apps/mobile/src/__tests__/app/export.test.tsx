import { PlaceholderBanner } from "@dev/fakes/PlaceholderBanner";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { BackHandler } from "react-native";

import {
  createCollectionServices,
  createRecord,
  getBottleKey,
} from "../helpers/collection-fixtures";
import { pressButton } from "../helpers/interactions";
import { createProTestServices, createProUserServices } from "../helpers/pro-services";
import { renderApp } from "../helpers/render-app";
import { createFakeCameraPermission } from "../helpers/scan-services";

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("../helpers/bottom-sheet"));

const RECORDS = [
  createRecord({ id: "springbank", quantity: 2, notes: "Boxed", photoPath: "springbank.jpg" }),
  createRecord(
    { id: "lagavulin", distillery: "Lagavulin", expression: "16 Year Old", ageYears: 16 },
    { kind: "retail", typical: 6800, low: null, high: null, salesCount: 0 },
  ),
];

function queryCreateButton() {
  return screen.queryByRole("button", { name: "Create and share" });
}

function createSharing(overrides) {
  return { documentSharing: { ...createProTestServices().documentSharing, ...overrides } };
}

async function openSheet(overrides = {}, records = RECORDS) {
  const services = {
    ...createProUserServices(),
    ...createCollectionServices(records),
    ...overrides,
  };
  const app = await renderApp({ url: "/collection", services });
  await pressButton("Export collection");
  await screen.findByRole("heading", { name: "Export collection" });
  return app.services;
}

async function createPdf() {
  fireEvent.press(screen.getByRole("radio", { name: /PDF/ }));
  await pressButton("Create and share");
}

afterEach(() => jest.restoreAllMocks());

test("TalkBack reaches the screen again only after the sheet has closed", async () => {
  await openSheet();
  expect(screen.queryByRole("tab", { name: "Collection" })).toBeNull();

  await pressButton("Close");

  expect(screen.getByRole("tab", { name: "Collection" })).toBeOnTheScreen();
});

test("acceptance check 8: buying Pro from Export opens the sheet and removes the ad", async () => {
  const adSlot = { hasProvider: true, Banner: PlaceholderBanner };
  const cameraPermission = createFakeCameraPermission("denied");
  await renderApp({ services: { ...createCollectionServices(RECORDS), adSlot, cameraPermission } });
  await pressButton("Don't allow");
  await screen.findByTestId("ad-banner");
  fireEvent.press(screen.getByRole("tab", { name: "Collection" }));
  await pressButton("Export collection");
  expect(screen).toHavePathnameWithParams("/paywall?origin=export");
  expect(screen.queryByText("Create and share", { includeHiddenElements: true })).toBeNull();

  await pressButton("Buy for £9.99");

  expect(await screen.findByRole("button", { name: "Create and share" })).toBeOnTheScreen();
  expect(screen).toHavePathname("/collection");
  expect(screen.queryByTestId("ad-banner", { includeHiddenElements: true })).toBeNull();
});

test("closing the paywall opens no sheet", async () => {
  await renderApp({ url: "/collection", services: createCollectionServices(RECORDS) });
  await pressButton("Export collection");

  await pressButton("Close");

  await screen.findByRole("heading", { name: "Collection" });
  expect(queryCreateButton()).toBeNull();
});

test("a link to the sheet does not open it for a free user", async () => {
  await renderApp({ url: "/collection?sheet=export", services: createCollectionServices(RECORDS) });

  await screen.findByRole("button", { name: "Export collection" });
  expect(queryCreateButton()).toBeNull();
});

test("acceptance check 9: the CSV has a header row and a row for each of 2 bottles", async () => {
  const { documentSharing } = await openSheet();

  await pressButton("Create and share");

  await waitFor(() => expect(documentSharing.shareFile).toHaveBeenCalledTimes(1));
  const [fileName, content] = documentSharing.shareFile.mock.calls[0];
  expect(fileName).toMatch(/^dramworth-collection-\d{4}-\d\d-\d\d\.csv$/);
  expect(content.split("\r\n")).toEqual([
    "\ufeffname,age,bottling,quantity,typical (GBP),low (GBP),high (GBP),kind,snapshot date,notes",
    "Lagavulin 16 Year Old,16,,1,68.00,,,retail,2027-01-04,",
    "Springbank 15 Year Old,15,,2,220.00,170.00,290.00,auction,2027-01-04,Boxed",
  ]);
});

test("the sheet shows the bottle count and the currency", async () => {
  await openSheet();

  expect(screen.getByText("3 bottles · values in GBP £")).toBeOnTheScreen();
});

test("the PDF has the total and a thumbnail for each photo", async () => {
  const { documentSharing } = await openSheet();

  await createPdf();

  await waitFor(() => expect(documentSharing.sharePdf).toHaveBeenCalledTimes(1));
  const [, html] = documentSharing.sharePdf.mock.calls[0];
  expect(html).toContain("£508.00");
  expect(html.match(/<img /g)).toHaveLength(1);
});

test("an unreadable photo does not fail the PDF", async () => {
  const createThumbnail = () => Promise.reject(new Error("Cannot decode image"));
  const { documentSharing } = await openSheet(createSharing({ createThumbnail }));

  await createPdf();

  await waitFor(() => expect(documentSharing.sharePdf).toHaveBeenCalledTimes(1));
});

test("closing the sheet cancels a PDF that is being prepared", async () => {
  let completeThumbnail;
  const createThumbnail = () => new Promise((resolve) => (completeThumbnail = resolve));
  const { documentSharing } = await openSheet(createSharing({ createThumbnail }));
  await createPdf();
  await screen.findByText("Creating your file…");

  await pressButton("Close");
  await act(async () => completeThumbnail("AAAA"));

  expect(documentSharing.sharePdf).not.toHaveBeenCalled();
});

test("a failed export is shown and can be repeated", async () => {
  const shareFile = jest.fn(async () => {}).mockRejectedValueOnce(new Error("Disk full"));
  await openSheet(createSharing({ shareFile }));
  await pressButton("Create and share");
  await screen.findByText(/Couldn't create the file/);

  await pressButton("Create and share");

  await waitFor(() => expect(screen.queryByText(/Couldn't create the file/)).toBeNull());
  expect(shareFile).toHaveBeenCalledTimes(2);
});

test("an empty collection cannot be exported", async () => {
  await openSheet({}, []);

  expect(screen.getByText(/Nothing to export yet/)).toBeOnTheScreen();
  expect(queryCreateButton()).toBeDisabled();
});

test("the sheet warns that an unreadable bottle will be missing", async () => {
  const services = createCollectionServices(RECORDS);
  await services.storage.setItem(getBottleKey("lagavulin"), "{");

  await openSheet(services);

  expect(screen.getByText(/1 saved bottle .* will be missing from the file/)).toBeOnTheScreen();
});

test("the sheet opens a second time", async () => {
  await openSheet();
  await pressButton("Close");
  await waitFor(() => expect(queryCreateButton()).toBeNull());

  await pressButton("Export collection");

  expect(await screen.findByRole("button", { name: "Create and share" })).toBeOnTheScreen();
});

test("Android's back button closes the sheet and stays on Collection", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await openSheet();
  // Android calls the most recent listener first.
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(queryCreateButton()).toBeNull();
  expect(screen).toHavePathname("/collection");
});
