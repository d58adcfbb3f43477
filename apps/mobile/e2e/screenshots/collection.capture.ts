import { test } from "../helpers/app";
import {
  dragRow,
  getRow,
  openMenu,
  openWithSamples,
  STORAGE_SCENARIO,
  swipeRow,
} from "../helpers/collection";

function getSortButton(app, page) {
  const order = app.t("collection.sort.dateAdded");
  return page.getByRole("button", { name: app.t("collection.sort.label", { order }) });
}

test("empty", async ({ app }) => {
  await app.open("/collection");
  await app.captureScreenshots("collection-empty");
});

test("list with an unpriced bottle", async ({ app, page }) => {
  await openWithSamples(app);
  await app.captureScreenshots("collection-list");
});

test("sort menu", async ({ app, page }) => {
  await openWithSamples(app);
  await app.captureScreenshots("collection-sort-menu", () =>
    openMenu(page, getSortButton(app, page)),
  );
});

test("no search results", async ({ app, page }) => {
  await openWithSamples(app);
  await page.getByRole("searchbox").fill("Brora");
  await page.getByText(app.t("collection.noResults.title")).waitFor();
  await app.captureScreenshots("collection-no-results");
});

test("swiped row", async ({ app, page }) => {
  await openWithSamples(app);
  await dragRow(page, getRow(page, "Macallan"), 110);
  await app.captureScreenshots("collection-swiped-row");
});

test("undo", async ({ app, page }) => {
  await page.clock.install();
  await openWithSamples(app);
  await swipeRow(page, getRow(page, "Macallan"));
  await page.getByText(app.t("collection.undo"), { exact: true }).waitFor();
  // The undo period would end before the last screenshot.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1500));
  await app.captureScreenshots("collection-undo");
});

test("refreshing", async ({ app, page }) => {
  await openWithSamples(app, "/collection", { scenarios: { valuation: "rate limited" } });
  await page.getByRole("button", { name: app.t("refreshAll.action") }).click();
  await app.captureScreenshots("collection-refreshing");
});

test("refresh failed", async ({ app, page }) => {
  await openWithSamples(app, "/collection", { scenarios: { valuation: "failure" } });
  await page.getByRole("button", { name: app.t("refreshAll.action") }).click();
  await app.captureScreenshots("collection-refresh-failed");
});

test("offline", async ({ app, page }) => {
  await openWithSamples(app, "/collection", { scenarios: { network: "offline" } });
  await app.captureScreenshots("collection-offline");
});

test("unreadable bottle", async ({ app, page }) => {
  const scenarios = { [STORAGE_SCENARIO]: "a sample is unreadable" };
  await openWithSamples(app, "/collection", { scenarios });
  await app.captureScreenshots("collection-unreadable-bottle");
});

test("storage error", async ({ app }) => {
  await app.open("/collection", { scenarios: { [STORAGE_SCENARIO]: "loading fails" } });
  await app.captureScreenshots("collection-storage-error");
});
