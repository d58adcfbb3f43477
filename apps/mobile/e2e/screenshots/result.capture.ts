import { PRO_STORAGE_ENTRIES } from "@dev/fakes/billing";

import { createCollectionEntries, createRecord } from "@/__tests__/helpers/collection-fixtures";

import { test } from "../helpers/app";
import { openResult } from "../helpers/scan";

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => {
    element.style.scrollMarginTop = "24px";
    element.scrollIntoView();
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
  await page.getByRole("textbox", { name: app.t("askingPrice.title") }).fill("185");
  await app.captureScreenshots("result-asking-price", () =>
    scrollToText(page, app.t("askingPrice.title")),
  );
});

test("result details and alternatives", async ({ app, page }) => {
  await openResult({ app, page }, { identification: "several eras" });
  await page.getByText(app.t("valueCard.viewListings")).waitFor();
  await app.captureScreenshots("result-details", () =>
    scrollToText(page, app.t("result.matchedDetails")),
  );
});

const HISTORY_STATES = {
  locked: ["12 sales", {}],
  full: ["12 sales", PRO_STORAGE_ENTRIES],
  limited: ["1 sale", PRO_STORAGE_ENTRIES],
  empty: ["retail only", PRO_STORAGE_ENTRIES],
};
for (const [name, [valuation, storage]] of Object.entries(HISTORY_STATES)) {
  test(`result history ${name}`, async ({ app, page }) => {
    await openResult({ app, page }, { valuation }, storage);
    await page.getByText(app.t("askingPrice.prompt")).waitFor();
    await app.captureScreenshots(`result-history-${name}`, () =>
      scrollToText(page, app.t("priceHistory.title")),
    );
  });
}

const SALES_STATES = { list: "12 sales", empty: "no price", failed: "failure" };
for (const [name, valuation] of Object.entries(SALES_STATES)) {
  test(`sales ${name}`, async ({ app }) => {
    await app.open("/sales?catalogId=springbank-15", { scenarios: { valuation } });
    await app.captureScreenshots(`sales-${name}`);
  });
}
