/** Scans a sample photo from the gallery; by default the fakes answer with a priced match. */
export async function scanBottle(app, scenarios = {}, storage = {}) {
  await app.open("/", {
    scenarios: {
      "gallery button": "Springbank 15",
      identification: "high",
      valuation: "12 sales",
      ...scenarios,
    },
    storage,
  });
  await app.pressButton("scan.choosePhoto");
}

export async function openResult({ app, page }, scenarios = {}, storage = {}) {
  await scanBottle(app, scenarios, storage);
  await page.getByRole("heading", { name: app.t("result.title"), exact: true }).waitFor();
}
