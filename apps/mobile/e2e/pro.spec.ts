import { readFile } from "node:fs/promises";

import { createCollectionEntries } from "@/__tests__/helpers/collection-fixtures";

import { expect, test } from "./helpers/app";
import { createFreeStorage, createProStorage, RECORDS, touchChart } from "./helpers/pro";

async function downloadExport(page) {
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Create and share" }).click();
  return readFile(await (await downloadEvent).path(), "utf8");
}

test("a free user buys Pro from Export and gets the CSV", async ({ app, page }) => {
  await app.open("/", { storage: createCollectionEntries(RECORDS.slice(0, 2)) });
  await expect(page.getByTestId("ad-banner")).toBeVisible();
  await page.getByRole("tab", { name: "Collection" }).click();

  await page.getByRole("button", { name: "Export collection" }).click();
  await page.getByRole("button", { name: "Buy for £9.99" }).click();

  await expect(page.getByRole("button", { name: "Create and share" })).toBeInViewport();
  await expect(page.getByTestId("ad-banner")).toHaveCount(0);
  expect((await downloadExport(page)).split("\r\n")).toEqual([
    "\ufeffname,age,bottling,quantity,typical (GBP),low (GBP),high (GBP),kind,snapshot date,notes",
    "Macallan 18 Year Old Sherry Oak,18,,1,265.00,240.00,310.00,auction,2027-01-04,",
    'Springbank 15 Year Old,15,,2,220.00,170.00,290.00,auction,2027-01-04,"Boxed, ""as new"""',
  ]);
});

test("the Export sheet opens again after each way of closing it", async ({ app, page }) => {
  await app.open("/collection", { storage: createProStorage() });
  const sheet = page.getByRole("dialog");
  const closeButton = sheet.getByRole("button", { name: "Close" });
  const closeActions = [
    () => closeButton.click(),
    () => page.getByRole("button", { name: "Cancel" }).click({ position: { x: 100, y: 100 } }),
    () => closeButton.dblclick(),
    () => closeButton.click(),
  ];

  for (const closeSheet of closeActions) {
    await page.getByRole("button", { name: "Export collection" }).click();
    await expect(sheet).toBeInViewport({ ratio: 0.99 });
    await closeSheet();
    await expect(sheet).toHaveCount(0);
  }
});

test("the Export sheet opens again after a purchase opened it", async ({ app, page }) => {
  await app.open("/collection", { storage: createFreeStorage() });
  await page.getByRole("button", { name: "Export collection" }).click();
  await page.getByRole("button", { name: "Buy for £9.99" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.getByRole("button", { name: "Export collection" }).click();

  await expect(page.getByRole("button", { name: "Create and share" })).toBeInViewport();
});

test("the chart shows the value under the finger until it lifts", async ({ app, page }) => {
  await app.open("/collection-value", { storage: createProStorage(RECORDS, 5) });

  const liftFinger = await touchChart(page, 0.98);
  await expect(page.getByTestId("chart-tooltip")).toContainText("£810");
  await liftFinger();

  await expect(page.getByTestId("chart-tooltip")).toHaveCount(0);
});

for (const language of ["en", "ar"]) {
  test(`the chart's line ends at its latest value, on the right (${language})`, async ({
    app,
    page,
  }) => {
    const storage = createProStorage(RECORDS, 400);
    await app.open("/collection-value", { storage, settings: { language } });
    const line = page.getByTestId("area-line").locator("path[fill=none]").first();

    const lineEnd = await line.evaluate((path) => {
      const { x, y } = path
        .getPointAtLength(path.getTotalLength())
        .matrixTransform(path.getScreenCTM());
      return { x, y };
    });

    const plot = await page.getByTestId("chart-plot").boundingBox();
    const dot = await page.getByTestId("chart-dot").boundingBox();
    expect(lineEnd.x).toBeCloseTo(plot.x + plot.width, 0);
    expect(lineEnd.x).toBeCloseTo(dot.x + dot.width / 2, 0);
    expect(lineEnd.y).toBeCloseTo(dot.y + dot.height / 2, 0);
  });
}

test("the PDF's document shows the saved photos as thumbnails", async ({ app, page }) => {
  await app.open("/collection", { storage: createProStorage([]) });
  await Promise.all([page.waitForEvent("load"), app.runDevAction("Add sample bottles")]);
  await page.getByRole("button", { name: "Export collection" }).click();
  await page.getByRole("radio", { name: "PDF" }).click();

  await page.setContent(await downloadExport(page));

  const widths = await page
    .locator("img")
    .evaluateAll((images) => images.map((image) => image.naturalWidth));
  expect(widths).toEqual([96, 96, 96, 96]);
});

test("a purchase from the total opens the chart, with Collection behind it", async ({
  app,
  page,
}) => {
  await app.open("/collection", { storage: createFreeStorage() });
  await page.getByText("Total estimated worth").click();

  await page.getByRole("button", { name: /^Buy/ }).click();

  await expect(page).toHaveURL(/\/collection-value$/);
  await app.pressButton("common.back");
  await expect(page).toHaveURL(/\/collection$/);
});
