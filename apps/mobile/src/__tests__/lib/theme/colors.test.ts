import { DARK_PALETTE, LIGHT_PALETTE, TONE_COLORS } from "@/lib/theme/colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...combineColors(
    ["onSurface", "onSurfaceVariant", "primary", "error"],
    ["background", "surface", "surfaceVariant", "primaryContainer"],
  ),
  ...combineColors(["onSummary", "onSummaryVariant", "amber"], ["summaryStart", "summaryEnd"]),
  ...combineColors(["inverseOnSurface", "inversePrimary"], ["inverseSurface"]),
  ...Object.values(TONE_COLORS).map(({ content, background }) => [content, background]),
  ["onPrimary", "primary"],
  ["onError", "error"],
];
const GRAPHIC_PAIRS = [
  ["chartLine", "surface"],
  ...combineColors(["outline"], ["background", "surface"]),
];

/** WCAG 2 relative luminance of a "#RRGGBB" color. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette meets WCAG AA", (_, palette) => {
  test.each(TEXT_PAIRS)("for %s text on %s", (foreground, background) => {
    const contrast = computeContrast(palette[foreground], palette[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)("for %s lines on %s", (foreground, background) => {
    const contrast = computeContrast(palette[foreground], palette[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
