import {
  findBrokenWords,
  findControlsWithoutRole,
  findHorizontalOverflow,
  findLowContrastText,
  findNestedControls,
  findSmallTargets,
  findUnnamedControls,
  LARGE_FONT_SCENARIOS,
} from "./helpers/accessibility";
import { expect, test } from "./helpers/app";
import { createFreeStorage, createProStorage, RECORDS } from "./helpers/pro";

const SCENARIOS = {
  "camera permission (after a reload)": "denied",
  "gallery button": "Springbank 15",
  identification: "high",
  valuation: "12 sales",
};

const SCREENS = {
  Scan: { path: "/" },
  Result: {
    path: "/",
    prepare: async (app, page) => {
      await app.pressButton("scan.choosePhoto");
      await page.getByText(app.t("valueCard.viewListings")).waitFor();
    },
  },
  "Search by name": {
    path: "/search",
    prepare: async (app, page) => {
      await page.getByRole("searchbox").fill("spring");
      await page.getByText(app.t("nameSearch.notListed")).waitFor();
    },
  },
  "Manual entry": { path: "/manual-entry" },
  Collection: { path: "/collection" },
  "Bottle Detail": { path: "/bottle/springbank", isPro: true },
  "Collection Value": { path: "/collection-value", isPro: true },
  "Export sheet": {
    path: "/collection?sheet=export",
    isPro: true,
    prepare: (app, page) => page.getByRole("radio", { name: "PDF" }).click(),
  },
  Paywall: { path: "/paywall" },
  Settings: { path: "/settings" },
  Currency: { path: "/settings/currency" },
  About: { path: "/settings/about" },
  "Back up and restore": { path: "/settings/backup" },
};

async function openScreen(app, page, { path, isPro, prepare }, scenarios = {}) {
  const storage = isPro ? createProStorage(RECORDS, 200) : createFreeStorage();
  await app.open(path, { scenarios: { ...SCENARIOS, ...scenarios }, storage });
  await prepare?.(app, page);
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: "reduce" } });

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} has accessible controls and text`, async ({ app, page }) => {
    await openScreen(app, page, screen);

    expect.soft(await findControlsWithoutRole(page), "controls without a role").toEqual([]);
    expect.soft(await findUnnamedControls(page), "controls without a name").toEqual([]);
    expect.soft(await findNestedControls(page), "nested controls").toEqual([]);
    expect.soft(await findSmallTargets(page), "targets under 44 points").toEqual([]);
    expect.soft(await findHorizontalOverflow(page), "horizontal overflow").toEqual([]);
    expect.soft(await findLowContrastText(page, "light"), "light theme contrast").toEqual([]);
    expect.soft(await findLowContrastText(page, "dark"), "dark theme contrast").toEqual([]);
  });

  test.describe(() => {
    test.use({ locale: "de-DE" });

    test(`${name} fits the width in German at 200% font size`, async ({ app, page }) => {
      await openScreen(app, page, screen, LARGE_FONT_SCENARIOS);

      expect.soft(await findHorizontalOverflow(page), "horizontal overflow").toEqual([]);
      expect.soft(await findBrokenWords(page), "words split across lines").toEqual([]);
    });
  });
}
