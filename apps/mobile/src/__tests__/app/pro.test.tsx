import { createFakeBilling, rejectAsOffline } from "@dev/fakes/billing";
import { createMemoryStorage } from "@dev/fakes/memory-storage";
import { PlaceholderBanner } from "@dev/fakes/PlaceholderBanner";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { unavailableBilling } from "@/services/billing";
import { ENTITLEMENT_KEY } from "@/stores/entitlement-store";

import { pressButton } from "../helpers/interactions";
import { createProUserServices } from "../helpers/pro-services";
import { renderApp } from "../helpers/render-app";
import { createFakeCameraPermission } from "../helpers/scan-services";
import { createFakeConnectivity } from "../helpers/test-services";

const PRO_STATUS = "Unlocked for good. Thank you.";
const REMOVAL_QUESTION = "The store has no record. Remove Pro on this device?";

async function readEntitlement({ secureStorage }) {
  return JSON.parse(await secureStorage.getItem(ENTITLEMENT_KEY));
}

async function openPaywall(services) {
  const app = await renderApp({ url: "/settings", services });
  await pressButton(/Get Dramworth Pro/);
  await screen.findByText("Pay once. Keep it for good.");
  return app;
}

describe("paywall", () => {
  test("a purchase returns to the origin with Pro", async () => {
    await openPaywall();

    await pressButton("Buy for £9.99");

    expect(await screen.findByText(PRO_STATUS)).toBeOnTheScreen();
    expect(screen).toHavePathname("/settings");
  });

  test("a purchase survives a restart without a connection", async () => {
    const { services, unmount } = await openPaywall();
    await pressButton("Buy for £9.99");
    await screen.findByText(PRO_STATUS);
    unmount();

    const offline = { billing: unavailableBilling, connectivity: createFakeConnectivity(false) };
    await renderApp({ url: "/settings", services: { ...services, ...offline } });

    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen();
  });

  test.each([
    ["cancelled", async () => ({ purchased: false }), /Purchase cancelled/],
    ["failed", rejectAsOffline, /didn't go through/],
  ])("a %s purchase grants nothing", async (_name, buy, expectedMessage) => {
    const { services } = await openPaywall({ billing: createFakeBilling({ buy }) });

    await pressButton("Buy for £9.99");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await readEntitlement(services)).toBeNull();
  });

  test("a purchase that completes after the paywall closed grants Pro", async () => {
    let completePurchase;
    const buy = () => new Promise((resolve) => (completePurchase = resolve));
    await openPaywall({ billing: createFakeBilling({ buy }) });
    await pressButton("Buy for £9.99");
    await screen.findByText("Waiting for the store…");
    await pressButton("Close");

    await act(async () => completePurchase({ purchased: true }));

    expect(await screen.findByText(PRO_STATUS)).toBeOnTheScreen();
  });

  test("a purchase that cannot be stored still unlocks Pro, and says so", async () => {
    const setItem = () => Promise.reject(new Error("Keychain write failed"));
    await openPaywall({ secureStorage: { ...createMemoryStorage(), setItem } });

    await pressButton("Buy for £9.99");

    expect(await screen.findByText(/this phone couldn't save it/)).toBeOnTheScreen();
    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen();
  });

  test("the production billing offers nothing to buy", async () => {
    await openPaywall({ billing: unavailableBilling });

    expect(await screen.findByText(/The store isn't available/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Buy/ })).toBeNull();
  });

  test("a price that failed to load can be requested again", async () => {
    const getPrice = jest.fn(async () => "9,99 €").mockImplementationOnce(rejectAsOffline);
    await openPaywall({ billing: createFakeBilling({ getPrice }) });

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Buy for 9,99 €" })).toBeOnTheScreen();
  });

  test("restoring a purchase returns to the origin with Pro", async () => {
    const billing = createFakeBilling({ restore: async () => ({ found: true }) });
    const { services } = await openPaywall({ billing });

    await pressButton("Restore purchase");

    expect(await screen.findByText(PRO_STATUS)).toBeOnTheScreen();
    expect(await readEntitlement(services)).toMatchObject({ pro: true, source: "restore" });
  });

  test("restoring without a purchase says so", async () => {
    await openPaywall();

    await pressButton("Restore purchase");

    expect(await screen.findByText(/No purchase to restore/)).toBeOnTheScreen();
  });
});

describe("restoring in Settings as a Pro user", () => {
  async function restorePurchase(billing = createFakeBilling()) {
    const app = await renderApp({
      url: "/settings",
      services: { ...createProUserServices(), billing },
    });
    await pressButton(/Restore purchase/);
    return app;
  }

  test("acceptance check 11: with no record, cancelling the dialog keeps Pro", async () => {
    const { services } = await restorePurchase();
    await screen.findByText(REMOVAL_QUESTION);

    await pressButton("Cancel");

    await waitFor(() => expect(screen.queryByText(REMOVAL_QUESTION)).toBeNull());
    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen();
    expect(await readEntitlement(services)).toMatchObject({ pro: true });
  });

  test("with no record, confirming the dialog removes Pro", async () => {
    const { services } = await restorePurchase();

    await pressButton("Remove Pro");

    expect(await screen.findByText("Get Dramworth Pro")).toBeOnTheScreen();
    expect(await readEntitlement(services)).toBeNull();
  });

  test.each([
    [
      "a network failure",
      createFakeBilling({ restore: rejectAsOffline }),
      /Couldn't reach the store/,
    ],
    ["an unavailable store", unavailableBilling, /The store isn't available/],
  ])("%s keeps Pro without asking", async (_name, billing, expectedMessage) => {
    const { services } = await restorePurchase(billing);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText(REMOVAL_QUESTION)).toBeNull();
    expect(await readEntitlement(services)).toMatchObject({ pro: true });
  });
});

describe("ads", () => {
  const CONSENT_TITLE = "Personalise your ads?";
  const createAdSlot = () => ({ hasProvider: true, Banner: jest.fn(PlaceholderBanner) });

  function renderWithAds(cameraStatus = "denied") {
    const cameraPermission = createFakeCameraPermission(cameraStatus);
    return renderApp({ services: { adSlot: createAdSlot(), cameraPermission } });
  }

  test("consent is not asked before the camera question is answered", async () => {
    await renderWithAds("undetermined");

    await screen.findByRole("button", { name: "Turn on camera" });
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
  });

  test("no ad is requested before the consent question is answered", async () => {
    const { services } = await renderWithAds();

    expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
    expect(services.adSlot.Banner).not.toHaveBeenCalled();
  });

  test.each([
    ["Allow", "Personalised advertisement"],
    ["Don't allow", "Advertisement"],
  ])("the answer %j shows %j", async (answer, expectedBanner) => {
    await renderWithAds();

    await pressButton(answer);

    expect(await screen.findByText(expectedBanner)).toBeOnTheScreen();
  });

  test("consent is asked once", async () => {
    const { services, unmount } = await renderWithAds();
    await pressButton("Don't allow");
    await screen.findByText("Advertisement");
    unmount();

    await renderApp({ services });

    expect(await screen.findByText("Advertisement")).toBeOnTheScreen();
  });

  test("consent can be withdrawn in Settings", async () => {
    await renderWithAds();
    await pressButton("Allow");
    await screen.findByText("Personalised advertisement");

    fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
    fireEvent.press(await screen.findByRole("switch", { name: "Personalised ads", checked: true }));
    fireEvent.press(screen.getByRole("tab", { name: "Scan" }));

    expect(await screen.findByText("Advertisement")).toBeOnTheScreen();
  });

  test("without an ad provider, consent is not asked", async () => {
    await renderApp({ services: { cameraPermission: createFakeCameraPermission("denied") } });

    await screen.findByRole("button", { name: "Open settings" });
    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
  });

  test("a Pro user's launch never renders the banner", async () => {
    const storage = createMemoryStorage({ "dramworth:v1:setting:adConsent": "true" });
    const adSlot = createAdSlot();

    await renderApp({ services: { ...createProUserServices(), storage, adSlot } });

    await screen.findByRole("heading", { name: "Scan" });
    expect(adSlot.Banner).not.toHaveBeenCalled();
  });
});

test("the entitlement's key is one that expo-secure-store accepts", () => {
  expect(ENTITLEMENT_KEY).toMatch(/^[\w.-]+$/);
});
