import { test } from "../helpers/app";
import { createCameraOptions, waitForCameraFrame } from "../helpers/camera";
import { scanBottle } from "../helpers/scan";

const PERMISSION = "camera permission (after a reload)";

test.use(createCameraOptions("springbank-15"));

const SCAN_STATES = {
  ready: {},
  "ready-without-ad": { "ad provider": "none" },
  "permission-not-asked": { [PERMISSION]: "not asked" },
  "permission-denied": { [PERMISSION]: "denied" },
  offline: { network: "offline" },
};
for (const [name, scenarios] of Object.entries(SCAN_STATES)) {
  test(`scan ${name}`, async ({ app, page }) => {
    await app.open("/", { scenarios });
    if (!scenarios[PERMISSION]) await waitForCameraFrame(page);
    await app.captureScreenshots(`scan-${name}`);
  });
}

const IDENTIFICATION_STATES = {
  identifying: ["slow", "scan.identifying"],
  failed: ["failure", "scan.failure.title"],
  "timed-out": ["timeout", "scan.failure.timeoutTitle"],
  "rate-limited": ["rate limited", "scan.failure.rateLimitedTitle"],
  "photo-rejected": ["photo rejected", "scan.failure.photoTitle"],
};
for (const [name, [identification, titleKey]] of Object.entries(IDENTIFICATION_STATES)) {
  test(`scan ${name}`, async ({ app, page }) => {
    await scanBottle(app, { identification });
    await page.getByText(app.t(titleKey)).waitFor();
    await page.locator("img").first().waitFor();
    await app.captureScreenshots(`scan-${name}`);
  });
}

test("scan ad consent", async ({ app, page }) => {
  await app.open("/", { settings: { adConsent: null } });
  await waitForCameraFrame(page);
  await app.captureScreenshots("scan-ad-consent");
});
