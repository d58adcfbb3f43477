import { test } from "../helpers/app";

test("unknown route", async ({ app }) => {
  await app.open("/unknown");
  await app.captureScreenshots("app-unknown-route");
});
