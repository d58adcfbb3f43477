import { PRO_STORAGE_ENTRIES } from "@dev/fakes/billing";

import { test } from "../helpers/app";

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
