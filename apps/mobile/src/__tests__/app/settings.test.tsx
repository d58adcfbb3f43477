import { createMemoryStorage } from "@dev/fakes/memory-storage";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { DARK_PALETTE } from "@/lib/theme/colors";

import { createCollectionServices, createRecord } from "../helpers/collection-fixtures";
import { renderApp } from "../helpers/render-app";
import { createFakeLayoutDirection } from "../helpers/settings-services";

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  fireEvent.press(control);
  await act(async () => {});
}

test("Settings shows the responsible-drinking notice and the disclaimer", async () => {
  await renderApp({ url: "/settings" });

  expect(screen.getByText("Please drink responsibly.")).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with any auction house or brand/)).toBeOnTheScreen();
});

test("choosing Dark applies the dark palette", async () => {
  await renderApp({ url: "/settings" });

  await pressControl("radio", "Dark");

  expect(screen.getByText("Preferences")).toHaveStyle({ color: DARK_PALETTE.onSurface });
});

test("choosing Dark also themes what the system draws", async () => {
  const { services } = await renderApp({ url: "/settings" });

  await pressControl("radio", "Dark");

  expect(services.nativeAppearance.setTheme).toHaveBeenLastCalledWith("dark");
});

test("a failed save keeps the setting and says so", async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error("Disk full")),
  };
  await renderApp({ url: "/settings", services: { storage } });

  await pressControl("radio", "Dark");

  expect(screen.getByRole("radio", { name: "System" })).toBeChecked();
  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
});

test("VoiceOver announces a toast", async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error("I/O")) };
  await renderApp({ url: "/settings", services: { storage } });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressControl("radio", "Dark");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/Couldn't save that/),
  );
});

test("the first run follows the device's language and currency", async () => {
  const deviceLocales = [{ languageCode: "de", regionCode: "CH", currencyCode: "CHF" }];
  await renderApp({ url: "/settings", services: { deviceLocales } });

  expect(screen.getByRole("heading", { name: "Einstellungen" })).toBeOnTheScreen();
  expect(screen.getByText("CHF")).toBeOnTheScreen();
});

test("choosing a left-to-right language translates the app without a reload", async () => {
  const { services } = await renderApp({ url: "/settings" });
  await pressControl("button", /Language/);

  await pressControl("radio", "Deutsch");

  expect(screen.getByRole("heading", { name: "Sprache" })).toBeOnTheScreen();
  expect(services.layoutDirection.reloadApp).not.toHaveBeenCalled();
});

test("choosing Arabic saves it and sets the direction before the reload", async () => {
  const storage = createMemoryStorage();
  const layoutDirection = createFakeLayoutDirection();
  let stateAtReload;
  layoutDirection.reloadApp.mockImplementation(async () => {
    const [isRtl] = layoutDirection.setRtl.mock.lastCall;
    stateAtReload = { isRtl, language: await storage.getItem("dramworth:v1:setting:language") };
  });
  await renderApp({ url: "/settings/language", services: { storage, layoutDirection } });

  await pressControl("radio", "العربية");

  await waitFor(() => expect(stateAtReload).toEqual({ isRtl: true, language: '"ar"' }));
});

test("choosing a currency converts the collection total", async () => {
  const services = createCollectionServices([createRecord({}, { typical: 8000 })]);
  await renderApp({ url: "/settings", services });
  await pressControl("button", /Currency/);

  await pressControl("radio", /Euro/);
  await pressControl("button", "Back");
  await pressControl("tab", "Collection");

  expect(await screen.findByText("€100.00")).toBeOnTheScreen();
});

test("Privacy covers photos, the collection and the advertising ID", async () => {
  await renderApp({ url: "/settings" });

  await pressControl("button", /Privacy/);

  expect(screen.getByText(/never retained there or sold/)).toBeOnTheScreen();
  expect(screen.getByText("Your collection stays on this phone")).toBeOnTheScreen();
  expect(screen.getByText(/advertising ID/)).toBeOnTheScreen();
});

test("About links to the licence of the British Columbia price list", async () => {
  const { services } = await renderApp({ url: "/settings/about" });

  await pressControl("button", /Open Government Licence – British Columbia/);

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith(
    expect.stringContaining("open-government-licence-bc"),
  );
});

test("the unexpected-error screen recovers with Try again", async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const layoutDirection = createFakeLayoutDirection();
  layoutDirection.setRtl.mockImplementationOnce(() => {
    throw new Error("Unexpected");
  });
  await renderApp({ services: { layoutDirection } });
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();

  await pressControl("button", "Try again");

  expect(await screen.findByRole("tab", { name: "Scan" })).toBeSelected();
  consoleError.mockRestore();
});
