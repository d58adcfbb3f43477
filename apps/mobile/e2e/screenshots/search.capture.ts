import { test } from "../helpers/app";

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
  await app.pressButton("result.save");
  await app.captureScreenshots("manual-entry-errors");
});

test("manual entry discard confirmation", async ({ app, page }) => {
  await app.open("/search");
  await app.pressButton("manualEntry.title");
  await page.getByLabel(app.t("manualEntry.distillery")).fill("Glen Nowhere");
  await app.captureScreenshots("manual-entry");
  await app.pressButton("common.back");
  await page.getByRole("alertdialog").waitFor();
  await app.captureScreenshots("manual-entry-discard");
});
