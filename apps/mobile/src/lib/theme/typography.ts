import type { TextStyle } from "react-native";

const FONT_WEIGHTS = {
  Fraunces_600SemiBold: "600",
  Inter_400Regular: "400",
  Inter_500Medium: "500",
  Inter_600SemiBold: "600",
} as const;

type FontFamily = keyof typeof FONT_WEIGHTS;

export function createTypography(usesSystemFont: boolean) {
  function createStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number): TextStyle {
    return usesSystemFont
      ? {
          fontFamily: "System",
          fontWeight: FONT_WEIGHTS[fontFamily],
          fontSize,
          // Arabic and CJK glyphs are taller than Latin ones.
          lineHeight: Math.max(lineHeight, Math.round(fontSize * 1.45)),
        }
      : { fontFamily, fontWeight: "normal", fontSize, lineHeight };
  }

  // Prices and bottle names are in Latin script in every language, so they keep the serif.
  function createSerifStyle(fontSize: number, lineHeight: number): TextStyle {
    return { fontFamily: "Fraunces_600SemiBold", fontWeight: "normal", fontSize, lineHeight };
  }

  const overlineCase: TextStyle = usesSystemFont
    ? {}
    : { letterSpacing: 0.7, textTransform: "uppercase" };

  return {
    price: createSerifStyle(44, 52),
    rowPrice: createSerifStyle(17, 22),
    bottleName: createSerifStyle(26, 32),
    title: createStyle("Fraunces_600SemiBold", 26, 32),
    heading: createStyle("Fraunces_600SemiBold", 20, 26),
    strong: createStyle("Inter_600SemiBold", 15, 21),
    medium: createStyle("Inter_500Medium", 15, 21),
    body: createStyle("Inter_400Regular", 15, 21),
    section: createStyle("Inter_600SemiBold", 14, 20),
    secondary: createStyle("Inter_400Regular", 13.5, 19),
    label: createStyle("Inter_600SemiBold", 12.5, 17),
    overline: { ...createStyle("Inter_600SemiBold", 12, 17), ...overlineCase },
    caption: createStyle("Inter_400Regular", 12, 17),
  };
}

export type TextVariant = keyof ReturnType<typeof createTypography>;
