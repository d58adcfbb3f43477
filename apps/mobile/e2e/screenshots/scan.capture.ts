import { createCollectionEntries, createRecord } from "@/__tests__/helpers/collection-fixtures";

import { test } from "../helpers/app";
import { createCameraOptions, waitForCameraFrame } from "../helpers/camera";

const PERMISSION = "camera permission (after a reload)";

test.use(createCameraOptions("springbank-15"));

async function pressButton({ app, page }, key) {
  await page.getByRole("button", { name: app.t(key), exact: true }).click();
}

async function scanBottle({ app, page }, scenarios = {}, storage = {}) {
  await app.open("/", {
    scenarios: { identification: "high", valuation: "12 sales", ...scenarios },
    storage,
  });
  await waitForCameraFrame(page);
  await pressButton({ app, page }, "scan.takePhoto");
}

async function openResult({ app, page }, scenarios = {}, storage = {}) {
  await scanBottle({ app, page }, scenarios, storage);
  await page.getByRole("heading", { name: app.t("result.title"), exact: true }).waitFor();
}

const SCAN_STATES = {
  ready: {},
  "ready-without-ad": { "ad provider": "none" },
  "permission-not-asked": { [PERMISSION]: "not asked" },
  "permission-denied": { [PERMISSION]: "denied" },
  offline: { network: "offline" },
};
for (const [name, scenarios] of Object.entries(SCAN_STATES)) {
  test(`scan ${name}`, async ({ app, page }) => {
    await app.open("/", { scenarios });
    if (!scenarios[PERMISSION]) await waitForCameraFrame(page);
    await app.captureScreenshots(`scan-${name}`);
  });
}

const IDENTIFICATION_STATES = {
  identifying: ["slow", "scan.identifying"],
  failed: ["failure", "scan.failure.title"],
  "timed-out": ["timeout", "scan.failure.timeoutTitle"],
  "rate-limited": ["rate limited", "scan.failure.rateLimitedTitle"],
  "photo-rejected": ["photo rejected", "scan.failure.photoTitle"],
};
for (const [name, [identification, titleKey]] of Object.entries(IDENTIFICATION_STATES)) {
  test(`scan ${name}`, async ({ app, page }) => {
    await scanBottle({ app, page }, { identification });
    await page.getByText(app.t(titleKey)).waitFor();
    await page.locator("img").first().waitFor();
    await app.captureScreenshots(`scan-${name}`);
  });
}

const RESULT_STATES = {
  high: {},
  medium: { identification: "medium", valuation: "1 sale" },
  low: { identification: "low" },
  "not-identified": { identification: "no match" },
  "several-eras": { identification: "several eras" },
  "not-in-catalog": { identification: "not in catalog" },
  "price-loading": { valuation: "slow" },
  retail: { valuation: "retail only" },
  "no-price": { valuation: "no price" },
  "price-unavailable": { valuation: "failure" },
};
for (const [name, scenarios] of Object.entries(RESULT_STATES)) {
  test(`result ${name}`, async ({ app, page }) => {
    await openResult({ app, page }, scenarios);
    await app.captureScreenshots(`result-${name}`);
  });
}

test("result already owned", async ({ app, page }) => {
  await openResult({ app, page }, {}, createCollectionEntries([createRecord({ quantity: 2 })]));
  await app.captureScreenshots("result-already-owned");
});

test("result asking price", async ({ app, page }) => {
  await openResult({ app, page });
  const field = page.getByRole("textbox", { name: app.t("askingPrice.title") });
  await field.fill("185");
  await field.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await app.captureScreenshots("result-asking-price");
});

test("result details and alternatives", async ({ app, page }) => {
  await openResult({ app, page });
  await page.getByText(app.t("valueCard.viewListings")).waitFor();
  await page
    .getByText(app.t("result.matchedDetails"))
    .evaluate((element) => element.scrollIntoView());
  await app.captureScreenshots("result-details");
});

const SALES_STATES = { list: "12 sales", empty: "no price", failed: "failure" };
for (const [name, valuation] of Object.entries(SALES_STATES)) {
  test(`sales ${name}`, async ({ app }) => {
    await app.open("/sales?catalogId=springbank-15", { scenarios: { valuation } });
    await app.captureScreenshots(`sales-${name}`);
  });
}

const SEARCH_STATES = {
  empty: ["", {}],
  results: ["spring", { identification: "low" }],
  "no-results": ["Glen Nowhere", { identification: "no match" }],
  failed: ["spring", { identification: "failure" }],
  offline: ["spring", { network: "offline" }],
};
for (const [name, [query, scenarios]] of Object.entries(SEARCH_STATES)) {
  test(`search ${name}`, async ({ app, page }) => {
    await app.open("/search", { scenarios });
    await page.getByRole("searchbox").fill(query);
    await page.getByRole("progressbar").waitFor({ state: "hidden" });
    await app.captureScreenshots(`search-${name}`);
  });
}

test("manual entry with errors", async ({ app, page }) => {
  await app.open("/manual-entry");
  await page.getByLabel(app.t("manualEntry.abv")).fill("4");
  await pressButton({ app, page }, "result.save");
  await app.captureScreenshots("manual-entry-errors");
});
