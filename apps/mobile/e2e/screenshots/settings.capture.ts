import path from "node:path";

import { PRO_STORAGE_ENTRIES } from "@dev/fakes/billing";
import { createSampleRecords } from "@dev/sample-collections";

import { createCollectionEntries } from "@/__tests__/helpers/collection-fixtures";

import { test } from "../helpers/app";

const BACKUP_PATH = path.join(__dirname, "../../src/__tests__/fixtures/backup-v1.tar");

test("settings, free", async ({ app }) => {
  await app.open("/settings");
  await app.captureScreenshots("settings-free");
});

test("settings, Pro", async ({ app }) => {
  await app.open("/settings", { storage: PRO_STORAGE_ENTRIES });
  await app.captureScreenshots("settings-pro");
});

for (const name of ["language", "currency", "privacy", "about"]) {
  test(`settings, ${name}`, async ({ app }) => {
    await app.open(`/settings/${name}`);
    await app.captureScreenshots(`settings-${name}`);
  });
}

test("backup, empty collection", async ({ app }) => {
  await app.open("/settings/backup");
  await app.captureScreenshots("backup-empty");
});

test("backup, ready", async ({ app }) => {
  await app.open("/settings/backup", { storage: createCollectionEntries(createSampleRecords()) });
  await app.captureScreenshots("backup-ready");
});

for (const [scenario, key] of [
  ["slow", "backup.creating"],
  ["failed", "backup.createFailed"],
]) {
  test(`backup, ${scenario}`, async ({ app, page }) => {
    await app.open("/settings/backup", {
      storage: createCollectionEntries(createSampleRecords()),
      scenarios: { "backup files": scenario },
    });
    await app.pressButton("backup.create");
    await page.getByText(app.t(key)).waitFor();
    await app.captureScreenshots(`backup-${scenario}`);
  });
}

test("backup, preview and restored", async ({ app, page }) => {
  await app.open("/settings/backup");
  const fileChooser = page.waitForEvent("filechooser");
  await app.pressButton("backup.choose");
  await (await fileChooser).setFiles(BACKUP_PATH);
  await page.getByRole("alertdialog").waitFor();
  await app.captureScreenshots("backup-preview");
  await page
    .getByRole("alertdialog")
    .getByRole("button", { name: app.t("backup.confirm") })
    .click();
  await page.getByText(app.t("backup.restored", { count: 3 })).waitFor();
  await app.captureScreenshots("backup-restored");
});

for (const problem of ["foreign", "damaged", "newer"]) {
  test(`backup, ${problem} file`, async ({ app, page }) => {
    await app.open("/settings/backup", { scenarios: { "backup files": `${problem} file` } });
    await app.pressButton("backup.choose");
    await page.getByText(app.t(`backup.problem.${problem}`)).waitFor();
    await app.captureScreenshots(`backup-${problem}-file`);
  });
}
