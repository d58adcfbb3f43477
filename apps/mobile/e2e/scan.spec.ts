import path from "node:path";

import { expect, test } from "./helpers/app";
import { createCameraOptions, waitForCameraFrame } from "./helpers/camera";

// What Chromium adds to any cross-origin request.
const BROWSER_HEADER =
  /^(accept|accept-encoding|accept-language|connection|content-length|content-type|host|origin|referer|user-agent|sec-.+)$/;

test.use(createCameraOptions("springbank-15"));

function waitForApiResponse(page, pathname) {
  return page.waitForResponse(
    (response) =>
      new URL(response.url()).pathname === pathname && response.request().method() !== "OPTIONS",
    { timeout: 60_000 },
  );
}

async function takePhoto({ app, page }) {
  await app.open();
  await waitForCameraFrame(page);
  const responses = Promise.all([
    waitForApiResponse(page, "/identify"),
    waitForApiResponse(page, "/valuation"),
  ]);
  await page.getByRole("button", { name: "Take photo" }).click();
  return responses;
}

/** Computes the expected figures independently of the app's own valuation code. */
function summarizeSales(sales) {
  const firstDate = new Date();
  firstDate.setFullYear(firstDate.getFullYear() - 2);
  const amounts = sales
    .filter((sale) => sale.soldAt >= firstDate.toLocaleDateString("sv"))
    .map((sale) => sale.hammer)
    .sort((left, right) => left - right);
  const middle = (amounts.length - 1) / 2;
  const median = Math.round((amounts[Math.floor(middle)] + amounts[Math.ceil(middle)]) / 2);
  const price = (median / 100).toLocaleString("en-GB", { style: "currency", currency: "GBP" });
  return { salesCount: amounts.length, price: price.replace(".00", "") };
}

test("a bottle in front of the camera shows the server's name and price", async ({ app, page }) => {
  const [, valuationResponse] = await takePhoto({ app, page });
  const { salesCount, price } = summarizeSales((await valuationResponse.json()).sales);

  await expect(page.getByText("Springbank", { exact: true })).toBeVisible();
  await expect(page.getByRole("heading", { name: "15 Year Old" })).toBeVisible();
  await expect(page.getByText(`Typical auction price${price}${salesCount} sales`)).toBeVisible();
});

test("a scan's requests carry no header of the app's own", async ({ app, page }) => {
  for (const response of await takePhoto({ app, page })) {
    const headerNames = Object.keys(await response.request().allHeaders());
    expect(headerNames.filter((name) => !BROWSER_HEADER.test(name))).toEqual([]);
  }
});

test("a saved scan keeps its photo after a restart", async ({ app, page }) => {
  await takePhoto({ app, page });

  await page.getByRole("button", { name: "Save to collection" }).click();
  await page.waitForURL(/\/bottle\//);
  await page.reload();

  await expect(
    page.getByRole("button", { name: "View photo" }).locator("img"),
  ).not.toHaveJSProperty("naturalWidth", 0);
});

test("a large gallery photo is scanned with a long edge of 1024 px", async ({
  app,
  page,
}, testInfo) => {
  const photoPath = testInfo.outputPath("large.png");
  await page.setViewportSize({ width: 1536, height: 2048 });
  await page.goto(`file://${path.join(__dirname, "../dev/sample-photos/lagavulin-16.jpg")}`);
  await page.screenshot({ path: photoPath });
  await page.setViewportSize({ width: 390, height: 844 });
  await app.open();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from gallery" }).click();
  await (await fileChooser).setFiles(photoPath);

  await expect(page.getByRole("heading", { name: "16 Year Old" })).toBeVisible({ timeout: 40_000 });
  await expect(page.locator("img").last()).toHaveJSProperty("naturalHeight", 1024);
});

const SAMPLE_EXPRESSIONS = {
  "Macallan 18 Sherry Oak": "18 Year Old Sherry Oak",
  "Yamazaki 12": "12 Year Old",
};
for (const [sampleName, expression] of Object.entries(SAMPLE_EXPRESSIONS)) {
  test(`the developer menu's ${sampleName} is identified`, async ({ app, page }) => {
    await app.open();
    await app.selectScenario("gallery button", sampleName);

    await page.getByRole("button", { name: "Choose from gallery" }).click();

    await expect(page.getByRole("heading", { name: expression, exact: true })).toBeVisible({
      timeout: 40_000,
    });
  });
}

test("an abbreviated name finds the bottling and its sales", async ({ app, page }) => {
  await app.open();
  await page.getByRole("button", { name: "Search by name" }).click();

  await page.getByRole("searchbox").pressSequentially("lag 16");
  await page
    .getByRole("button", { name: /^Lagavulin 16 Year Old/ })
    .first()
    .click();
  await page.getByRole("button", { name: /^Latest sale/ }).click();

  await expect(page.getByRole("heading", { name: "Auction sales" })).toBeVisible();
  await expect(page.getByText("Sample data", { exact: true }).first()).toBeVisible();
});

test("saving an entry by hand focuses its first invalid field", async ({ app, page }) => {
  await app.open("/manual-entry?name=Glen Nowhere");
  await page.getByLabel("Age in years (optional)").fill("0");

  await page.getByRole("button", { name: "Save to collection" }).click();

  await expect(page.getByLabel("Age in years (optional)")).toBeFocused();
});
