import { AxeBuilder } from "@axe-core/playwright";

const MIN_TARGET_SIZE = 44;
const DEV_MENU_TAB = "[data-testid=dev-menu-tab]";
// react-native-web gives every enabled Pressable a tabindex, with or without a role.
const CONTROLS = `:is(button, input, textarea, [tabindex="0"]):not(${DEV_MENU_TAB}, [aria-hidden=true] *)`;
const NAME_AND_ROLE_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-required-attr",
  "aria-roles",
  "aria-tab-name",
  "aria-toggle-field-name",
  "button-name",
  "label",
  "role-img-alt",
];

export const LARGE_FONT_SCENARIOS = { "font size (in a browser, after a reload)": "200%" };

async function findAxeViolations(page, rules) {
  const axe = new AxeBuilder({ page }).withRules(rules).exclude(DEV_MENU_TAB).setLegacyMode();
  const { violations } = await axe.analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${failureSummary}: ${html}`),
  );
}

export function findUnnamedControls(page) {
  return findAxeViolations(page, NAME_AND_ROLE_RULES);
}

/** Text on a gradient or photo has no single background color, and is not checked. */
export async function findLowContrastText(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  return findAxeViolations(page, ["color-contrast"]);
}

export function findControlsWithoutRole(page) {
  return page
    .locator(`${CONTROLS}:not(button, input, textarea, [role]):visible`)
    .evaluateAll((controls) => controls.map((control) => control.outerHTML));
}

/**
 * VoiceOver cannot reach a control inside another. axe's rule for this also reports an
 * `aria-hidden` one, which only a browser can focus.
 */
export function findNestedControls(page) {
  return page
    .locator(`${CONTROLS} ${CONTROLS}:visible`)
    .evaluateAll((controls) => controls.map((control) => control.outerHTML));
}

export function findSmallTargets(page) {
  return page
    .locator(`${CONTROLS}:visible`)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Returns the text and controls that extend past the left or right edge of the viewport. */
export function findHorizontalOverflow(page) {
  return page.locator(`:is([dir=auto], ${CONTROLS}):visible`).evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
  );
}

/** Returns the words that are wider than their container, and so wrap between two letters. */
export function findBrokenWords(page) {
  return page.locator("[dir=auto]:visible").evaluateAll((elements) =>
    elements
      .flatMap((element) => Array.from(element.childNodes))
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        Array.from(node.textContent.matchAll(/\p{L}+/gu))
          .filter(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1;
          })
          .map(([word]) => word),
      ),
  );
}
