import { test } from "../helpers/app";
import { createFreeStorage, createProStorage, RECORDS, touchChart } from "../helpers/pro";

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

for (const [state, store, isBuying] of [
  ["ready", "sandbox"],
  ["price-loading", "price loading"],
  ["store-unavailable", "unavailable"],
  ["purchasing", "purchase pending", true],
  ["cancelled", "purchase cancelled", true],
  ["failed", "purchase failed", true],
]) {
  test(`paywall: ${state}`, async ({ app, page }) => {
    await app.open("/paywall", { scenarios: { store } });
    if (isBuying) await pressButton(page, /£9\.99/);
    await app.captureScreenshots(`paywall-${state}`);
  });
}

test("paywall: nothing to restore", async ({ app, page }) => {
  await app.open("/paywall");
  await pressButton(page, app.t("restorePurchase.action"));
  await app.captureScreenshots("paywall-nothing-to-restore");
});

for (const [state, store, storage] of [
  ["found", "restore found", {}],
  ["not-found", "restore not found", {}],
  ["remove-pro", "restore not found", createProStorage()],
  ["failed", "restore failed", createProStorage()],
]) {
  test(`restore purchase: ${state}`, async ({ app, page }) => {
    await app.open("/settings", { scenarios: { store }, storage });
    await pressButton(page, app.t("restorePurchase.action"));
    await app.captureScreenshots(`restore-purchase-${state}`);
  });
}

test("collection value: each range", async ({ app, page }) => {
  await app.open("/collection-value", { storage: createProStorage(RECORDS, 1100) });
  for (const range of ["oneMonth", "sixMonths", "oneYear", "all"]) {
    await page.getByRole("radio", { name: app.t(`collectionValue.${range}`), exact: true }).click();
    await app.captureScreenshots(`collection-value-${range}`);
  }
});

test("collection value: under the finger", async ({ app, page }) => {
  await app.open("/collection-value", { storage: createProStorage(RECORDS, 200) });
  await touchChart(page, 0.6);
  await app.captureScreenshots("collection-value-touched");
});

test("collection value: fewer than 2 points", async ({ app }) => {
  await app.open("/collection-value", { storage: createProStorage() });
  await app.captureScreenshots("collection-value-too-few-points");
});

test("collection value: locked", async ({ app }) => {
  await app.open("/collection-value");
  await app.captureScreenshots("collection-value-locked");
});

for (const [state, scenarios, isPro = true] of [
  ["locked", { valuation: "12 sales" }, false],
  ["full", { valuation: "12 sales" }],
  ["limited", { valuation: "1 sale" }],
  ["empty", { valuation: "retail only" }],
  ["failed", { valuation: "failure" }],
  ["offline", { network: "offline" }],
]) {
  test(`price history: ${state}`, async ({ app, page }) => {
    const storage = isPro ? createProStorage() : createFreeStorage();
    await app.open("/bottle/springbank", { scenarios, storage });
    await page
      .getByRole("heading", { name: app.t("priceHistory.title") })
      .evaluate((heading) => heading.scrollIntoView());
    await app.captureScreenshots(`price-history-${state}`);
  });
}

for (const [state, format, sharing] of [
  ["csv", "CSV"],
  ["pdf", "PDF"],
  ["generating", "PDF", "pending"],
  ["failed", "CSV", "failed"],
]) {
  test(`export sheet: ${state}`, async ({ app, page }) => {
    const scenarios = { "file sharing": sharing };
    await app.open("/collection", { scenarios, storage: createProStorage() });
    await pressButton(page, app.t("export.title"));
    await page.getByRole("radio", { name: format }).click();
    if (sharing) await pressButton(page, app.t("export.create"));
    await app.captureScreenshots(`export-${state}`);
  });
}

test("export sheet: empty collection", async ({ app, page }) => {
  await app.open("/collection", { storage: createProStorage([]) });
  await pressButton(page, app.t("export.title"));
  await page.getByText(app.t("export.empty")).waitFor();
  await app.captureScreenshots("export-empty");
});
