import { expect, test } from "./helpers/app";

test("a downloaded backup restores deleted bottles with their photos", async ({
  app,
  page,
}, testInfo) => {
  const backupPath = testInfo.outputPath("backup.tar");
  await app.open("/settings/backup");
  await app.runDevAction("Add sample bottles");
  await page.getByText("One file with your 6 bottles").waitFor();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Create backup" }).click();
  await (await download).saveAs(backupPath);
  await app.runDevAction("Delete all bottles");
  await page.getByText("nothing to back up yet").waitFor();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose backup file" }).click();
  await (await fileChooser).setFiles(backupPath);
  await page.getByRole("button", { name: "Restore", exact: true }).click();
  await page.getByRole("button", { name: "View", exact: true }).click();

  await expect(page.getByText("6 bottles · 1 unpriced")).toBeVisible();
  await expect(page.locator("img:visible").first()).not.toHaveJSProperty("naturalWidth", 0);
});

test("choosing Hebrew mirrors the layout", async ({ app, page }) => {
  await app.open("/settings/language");
  const reload = page.waitForEvent("load");

  await page.getByRole("radio", { name: "עברית" }).click();
  await reload;

  const backButton = await page.getByRole("button", { name: "חזרה" }).boundingBox();
  expect(backButton.x).toBeGreaterThan(page.viewportSize().width / 2);
});
