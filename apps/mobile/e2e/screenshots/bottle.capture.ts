import { PRO_STORAGE_ENTRIES } from "@dev/fakes/billing";

import { test } from "../helpers/app";
import { openMenu, openWithSamples, STORAGE_SCENARIO } from "../helpers/collection";

const AUCTION_BOTTLE = "/bottle/sample-0";
const KEYBOARD_HEIGHT = 260;

function getButton(app, page, key) {
  return page.getByRole("button", { name: app.t(key), exact: true });
}

test("auction price", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE);
  await app.captureScreenshots("bottle-auction");
});

test("retail price, just saved", async ({ app, page }) => {
  await openWithSamples(app, "/bottle/sample-3?saved=1");
  await app.captureScreenshots("bottle-retail-saved");
});

test("no price and no photo", async ({ app, page }) => {
  await openWithSamples(app, "/bottle/sample-4");
  await app.captureScreenshots("bottle-unpriced");
});

test("Pro with one sale", async ({ app, page }) => {
  const options = { scenarios: { valuation: "1 sale" }, storage: PRO_STORAGE_ENTRIES };
  await openWithSamples(app, AUCTION_BOTTLE, options);
  await getButton(app, page, "bottleDetail.refresh").click();
  await app.captureScreenshots("bottle-pro-refreshed");
});

test("refreshing", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE, { scenarios: { valuation: "slow" } });
  await getButton(app, page, "bottleDetail.refresh").click();
  await app.captureScreenshots("bottle-refreshing");
});

test("refresh failed", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE, { scenarios: { valuation: "timeout" } });
  await getButton(app, page, "bottleDetail.refresh").click();
  await app.captureScreenshots("bottle-refresh-failed");
});

test("offline", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE, { scenarios: { network: "offline" } });
  await app.captureScreenshots("bottle-offline");
});

test("keyboard open", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE);
  const notes = page.getByRole("textbox", { name: app.t("bottleDetail.notes") });
  // A browser has no keyboard, so the viewport loses the height that one would cover.
  await app.captureScreenshots("bottle-keyboard-open", async () => {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
    await notes.click();
  });
});

test("failed edit", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE);
  await app.selectScenario(STORAGE_SCENARIO, "writes fail");
  await page.getByRole("textbox", { name: app.t("bottleDetail.notes") }).fill("Second shelf");
  await page.getByRole("alert").hover();
  await app.captureScreenshots("bottle-edit-failed");
});

test("currency of the price paid", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE);
  const name = app.t("bottleDetail.paidCurrency", { currency: "GBP" });
  await app.captureScreenshots("bottle-currency-menu", () =>
    openMenu(page, page.getByRole("button", { name })),
  );
});

test("enlarged photo", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE);
  await getButton(app, page, "bottleDetails.viewPhoto").click();
  await app.captureScreenshots("bottle-photo");
});

test("delete confirmation", async ({ app, page }) => {
  await openWithSamples(app, AUCTION_BOTTLE);
  await getButton(app, page, "bottleDetail.delete").click();
  await app.captureScreenshots("bottle-delete");
});

test("not found", async ({ app }) => {
  await app.open("/bottle/unknown");
  await app.captureScreenshots("bottle-not-found");
});
