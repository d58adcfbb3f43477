import { test } from "../helpers/app";

test("unknown route", async ({ app }) => {
  await app.open("/unknown");
  await app.captureScreenshots("app-unknown-route");
});

test("unexpected error", async ({ app, page }) => {
  await app.open("/", { scenarios: { launch: "unexpected error" } });
  // A running bundler covers the screen with its own error overlay.
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });
  await app.captureScreenshots("app-unexpected-error");
});
