import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./colors";
import { createTypography } from "./typography";

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
/** For text in bars that do not scroll, where larger text would displace the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;
/** Keeps a chart unmirrored in right-to-left layouts. */
export const LEFT_TO_RIGHT = { direction: "ltr" } as const;

/** Fills every remaining Paper color from the palette, so that its default purple never shows. */
function createColors(isDark: boolean) {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  // A shadow is invisible in the dark theme, so menus and dialogs are lighter than cards.
  const raisedSurface = isDark ? palette.surfaceVariant : palette.surface;
  return {
    ...palette,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.onPrimaryContainer,
    tertiary: palette.primary,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.primaryContainer,
    onTertiaryContainer: palette.onPrimaryContainer,
    onBackground: palette.onSurface,
    surfaceDisabled: `${palette.onSurface}1F`,
    onSurfaceDisabled: `${palette.onSurface}61`,
    backdrop: isDark ? "#000000A6" : "#0D090680",
    shadow: "#000000",
    scrim: "#000000",
    elevation: {
      level0: "transparent",
      level1: palette.surface,
      level2: raisedSurface,
      level3: raisedSurface,
      level4: raisedSurface,
      level5: raisedSurface,
    },
  };
}

export function createTheme(isDark: boolean, usesSystemFont: boolean) {
  const typography = createTypography(usesSystemFont);
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: createColors(isDark),
    fonts: configureFonts({ config: { fontFamily: typography.body.fontFamily, letterSpacing: 0 } }),
    typography,
  };
}

export type AppTheme = ReturnType<typeof createTheme>;
export type ColorName = keyof Palette | "onSurfaceDisabled";
