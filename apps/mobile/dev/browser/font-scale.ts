import { getFiber, traverseFiber } from "bippy";
import { Dimensions, type TextProps } from "react-native";

const SCALED_ATTRIBUTE = "data-font-scaled";
// React owns the inline font size, so the scaled size is a separate declaration.
const SCALED_TEXT_CSS = `[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/** react-native-web drops the font scaling props, so they are read from the component tree. */
function getTextProp<Name extends keyof TextProps>(element: Element, name: Name): TextProps[Name] {
  const hasProp = ({ memoizedProps }: { memoizedProps: TextProps | null }) =>
    memoizedProps?.[name] !== undefined;
  const props: TextProps | undefined = traverseFiber(
    getFiber(element),
    hasProp,
    true,
  )?.memoizedProps;
  return props?.[name];
}

function isTextElement(element: HTMLElement): boolean {
  const hasTextNode = Array.from(element.childNodes).some(
    (node) => node.nodeType === Node.TEXT_NODE,
  );
  return hasTextNode || element.matches("input, textarea");
}

function setFontSize(element: HTMLElement, fontSize: number): void {
  element.style.setProperty("--scaled-font-size", `${fontSize}px`);
}

function scaleTextElements(fontScale: number): void {
  const elements = Array.from(document.querySelectorAll<HTMLElement>("#root :not(style)"))
    .filter((element) => !element.hasAttribute(SCALED_ATTRIBUTE) && isTextElement(element))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });

  for (const { element, fontSize, lineHeight } of elements) {
    const isFixed = getTextProp(element, "allowFontScaling") === false;
    const maxScale = isFixed ? 1 : getTextProp(element, "maxFontSizeMultiplier");
    const scale = Math.min(fontScale, maxScale || Infinity);
    element.setAttribute(SCALED_ATTRIBUTE, String(fontSize * scale));
    element.toggleAttribute("data-font-fitted", !!getTextProp(element, "adjustsFontSizeToFit"));
    setFontSize(element, fontSize * scale);
    element.style.setProperty(
      "--scaled-line-height",
      Number.isNaN(lineHeight) ? "normal" : `${lineHeight * scale}px`,
    );
  }
}

function shrinkOverflowingText(): void {
  for (const element of Array.from(document.querySelectorAll<HTMLElement>("[data-font-fitted]"))) {
    const fontSize = Number(element.getAttribute(SCALED_ATTRIBUTE));
    setFontSize(element, fontSize);
    if (element.scrollWidth > element.clientWidth) {
      setFontSize(element, Math.floor((fontSize * element.clientWidth) / element.scrollWidth));
    }
  }
}

/**
 * Applies a system font size as a phone does: `useWindowDimensions` reports `fontScale`, and text
 * follows `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 * Call it before the app mounts.
 */
export function emulateFontScale(fontScale: number): void {
  function updateText(): void {
    scaleTextElements(fontScale);
    shrinkOverflowingText();
  }

  // `Dimensions.set` is unavailable in a browser.
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
    updateText();
  });
  document.head.appendChild(document.createElement("style")).textContent = SCALED_TEXT_CSS;
  new MutationObserver(updateText).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
