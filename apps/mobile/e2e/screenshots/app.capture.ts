import { readFileSync } from "node:fs";
import path from "node:path";

import { createAppConfig } from "../../config/create-app-config";
import { test } from "../helpers/app";

// The phone draws the splash before any JavaScript runs, so this lays out its configuration.
test("splash", async ({ app, page }) => {
  const { plugins } = createAppConfig({ assetDirectory: path.join(__dirname, "../../assets") });
  const [, { image, imageWidth, backgroundColor }] = plugins.find(
    ([name]) => name === "expo-splash-screen",
  );
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
      <img width="${imageWidth}" src="data:image/png;base64,${readFileSync(image, "base64")}">
    </body>`);
  await app.captureScreenshots("app-splash");
});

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
