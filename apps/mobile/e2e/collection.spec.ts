import { expect, test } from "./helpers/app";
import { createCameraOptions, waitForCameraFrame } from "./helpers/camera";
import { getRow, openWithSamples, swipeRow } from "./helpers/collection";

test.use(createCameraOptions("springbank-15"));

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

function listStoredKeys(page, part) {
  return page.evaluate(
    (text) => Object.keys(localStorage).filter((key) => key.includes(text)),
    part,
  );
}

test("a scanned bottle survives a restart, reopens and can be deleted", async ({ app, page }) => {
  await app.open("/");
  await waitForCameraFrame(page);
  await pressButton(page, "Take photo");
  await expect(page.getByText(/sales? · last 24 months/)).toBeVisible({ timeout: 30_000 });
  await page.getByRole("button", { name: "Save to collection" }).dblclick();
  await expect(page.getByText("Saved to your collection")).toBeVisible();
  await page.getByRole("textbox", { name: "Notes" }).pressSequentially("Top shelf");

  await page.goto("/collection");
  await expect(page.getByText("1 bottle", { exact: true })).toBeVisible();
  await getRow(page, "Springbank 15").click();
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Top shelf");
  expect(await listStoredKeys(page, ":photo:")).toHaveLength(1);

  await pressButton(page, "Delete bottle");
  await pressButton(page, "Delete");
  await expect(page.getByText("No bottles yet")).toBeVisible();
  expect(await listStoredKeys(page, ":photo:")).toEqual([]);
  expect(await listStoredKeys(page, ":bottle:")).toEqual([]);
});

test("Undo after a swipe returns the row to its closed position", async ({ app, page }) => {
  await openWithSamples(app);
  const row = getRow(page, "Caol Ila");
  const box = await row.boundingBox();

  await swipeRow(page, row);
  await page.getByRole("button", { name: /^Undo/ }).click();

  await expect.poll(() => row.boundingBox()).toEqual(box);
});

test("the row that replaces a swiped one is closed and opens on a tap", async ({ app, page }) => {
  await openWithSamples(app);

  await swipeRow(page, getRow(page, "Springbank"));
  await expect(page.getByText("Springbank 15 Year Old deleted")).toBeVisible();

  expect((await getRow(page, "Macallan").boundingBox()).x).toBe(0);
  await getRow(page, "Macallan").tap();
  await expect(page).toHaveURL(/bottle\/sample-1/);
});

for (const [name, distance] of Object.entries({ short: 40, reversed: -170 })) {
  test(`a ${name} swipe deletes nothing`, async ({ app, page }) => {
    await openWithSamples(app);

    await swipeRow(page, getRow(page, "Macallan"), distance);
    await swipeRow(page, getRow(page, "Yamazaki"));

    await expect(page.getByText("£773.00")).toBeVisible();
  });
}

test.describe("in Arabic", () => {
  test.use({ locale: "ar-AE" });

  test("a swipe to the right deletes", async ({ app, page }) => {
    await openWithSamples(app);

    await swipeRow(page, getRow(page, "Macallan"));

    await expect(page.getByText(app.t("collection.undo"), { exact: true })).toBeVisible();
  });
});

test("the sort menu reorders the rows each time it is used", async ({ app, page }) => {
  await openWithSamples(app);
  const topY = (await getRow(page, "Springbank").boundingBox()).y;

  for (const [order, firstName] of Object.entries({ Value: "Macallan", Name: "Caol Ila" })) {
    await page.getByRole("button", { name: /^Sort by/ }).click();
    await page.getByRole("radio", { name: order }).click();

    await expect.poll(async () => (await getRow(page, firstName).boundingBox()).y).toBe(topY);
  }
});

test("a press on the selected tab scrolls back to the total", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openWithSamples(app);
  await getRow(page, "Caol Ila").scrollIntoViewIfNeeded();
  await expect(page.getByText("Total estimated worth")).not.toBeInViewport();

  await page.getByRole("tab", { name: "Collection" }).click();

  await expect(page.getByText("Total estimated worth")).toBeInViewport();
});

test("a double tap zooms into the photo", async ({ app, page }) => {
  await page.clock.install();
  await openWithSamples(app, "/bottle/sample-0");
  await app.pressButton("bottleDetails.viewPhoto");
  const photo = page.getByRole("img", { name: /^Photo of/ });
  await photo.hover();

  // The gesture's 250 ms limit per tap is a page timer, which a stalled machine could exceed.
  await page.clock.pauseAt(Date.now() + 60_000);
  await photo.dblclick();
  await page.clock.resume();

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(1000);
});

test("Change match returns to the top of the bottle", async ({ app, page }) => {
  await openWithSamples(app, "/bottle/sample-0");
  await page.getByRole("button", { name: /^Change match/ }).click();
  await page.getByRole("searchbox").fill("Talisker 10");

  await getRow(page, "Talisker 10").first().click();

  await expect(page.getByRole("heading", { name: "10 Year Old" })).toBeInViewport();
});

test("Refresh all values the sample bottles through the server", async ({ app, page }) => {
  await openWithSamples(app);

  await pressButton(page, "Refresh all values");

  await expect(page.getByText("5 bottles refreshed")).toBeVisible();
});

test("a collection of 2,000 bottles renders only the rows near the screen", async ({
  app,
  page,
}) => {
  await app.open("/collection");

  await app.runDevAction("Add 2,000 bottles");

  await expect(page.getByText("2,000 bottles", { exact: true })).toBeVisible({ timeout: 60_000 });
  await expect(getRow(page, "Springbank").first()).toBeVisible();
  expect(await page.getByRole("button", { name: /Year Old/ }).count()).toBeLessThan(40);
});
