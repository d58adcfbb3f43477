import { waitForCameraFrame } from "./camera";

/** Photographs the fake camera's bottle; by default the fakes answer with a priced match. */
export async function scanBottle({ app, page }, scenarios = {}, storage = {}) {
  await app.open("/", {
    scenarios: { identification: "high", valuation: "12 sales", ...scenarios },
    storage,
  });
  await waitForCameraFrame(page);
  await app.pressButton("scan.takePhoto");
}

export async function openResult({ app, page }, scenarios = {}, storage = {}) {
  await scanBottle({ app, page }, scenarios, storage);
  await page.getByRole("heading", { name: app.t("result.title"), exact: true }).waitFor();
}
