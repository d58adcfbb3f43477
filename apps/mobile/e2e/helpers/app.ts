import { test as base } from "@playwright/test";

import { createLocalizer } from "@/lib/i18n/localizer";

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

function createAppDriver(page, language) {
  const { t } = createLocalizer(language);

  async function openDevMenu() {
    await page.getByTestId("dev-menu-tab").dispatchEvent("click");
  }

  return {
    t,

    /** `scenarios` selects developer menu options; `settings` and `storage` are stored once. */
    async open(path = "/", { scenarios = {}, settings = {}, storage = {} } = {}) {
      const entries = {
        "dramworth-dev:scenarios": JSON.stringify({ state: scenarios, version: 0 }),
        ...storage,
      };
      const allSettings = { currency: "GBP", adConsent: false, ...settings };
      for (const [name, value] of Object.entries(allSettings)) {
        entries[`dramworth:v1:setting:${name}`] = JSON.stringify(value);
      }
      await page.addInitScript((initialEntries) => {
        if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
      }, entries);
      // A hot reload from a running bundler would reset the screen under test.
      await page.routeWebSocket(/./, () => {});
      await page.goto(path);
      await page.getByRole("heading").first().waitFor();
    },

    async pressButton(messageKey) {
      await page.getByRole("button", { name: t(messageKey), exact: true }).click();
    },

    async selectScenario(name, optionName) {
      await openDevMenu();
      const options = page.getByTestId(`scenario-${name}`);
      await options.getByRole("button", { name: optionName, exact: true }).click();
      await page.getByRole("button", { name: "Close developer menu" }).click();
    },

    async runDevAction(label) {
      await openDevMenu();
      await page.getByRole("button", { name: label, exact: true }).click();
    },

    /**
     * Writes screenshots/LANGUAGE/NAME.THEME.WIDTH.png for both themes and viewports.
     * `prepareViewport` runs after each resize, for a state that a resize ends.
     */
    async captureScreenshots(name, prepareViewport = async () => {}) {
      for (const viewport of SCREENSHOT_VIEWPORTS) {
        await page.setViewportSize(viewport);
        await prepareViewport();
        for (const colorScheme of ["dark", "light"]) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(250);
          await page.screenshot({
            path: `screenshots/${language}/${name}.${colorScheme}.${viewport.width}.png`,
            style: "[data-testid=dev-menu-tab] { display: none }",
          });
        }
      }
    },
  };
}

export const test = base.extend({
  app: ({ page, locale }, provide) => provide(createAppDriver(page, locale.split("-")[0])),
});

export { expect } from "@playwright/test";
