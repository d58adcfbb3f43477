import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { LocalizerContext } from "@/hooks/use-localizer";
import { useServices } from "@/hooks/use-services";
import { useAppStore } from "@/hooks/use-stores";
import { getFormatLocale, LANGUAGES } from "@/lib/i18n/languages";
import { createLocalizer } from "@/lib/i18n/localizer";
import { createTheme } from "@/lib/theme/theme";

/** Provides the theme and the localizer that the settings select. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { deviceLocales, nativeAppearance } = useServices();
  const language = useAppStore("settings", (state) => state.language);
  const themeSetting = useAppStore("settings", (state) => state.theme);
  const systemScheme = useColorScheme();
  const isDark = (themeSetting === "system" ? systemScheme : themeSetting) === "dark";

  const theme = useMemo(
    () => createTheme(isDark, LANGUAGES[language].usesSystemFont),
    [isDark, language],
  );
  const localizer = useMemo(
    () => createLocalizer(language, getFormatLocale(language, deviceLocales)),
    [language, deviceLocales],
  );

  useEffect(() => hideSplashScreen(), []);
  useEffect(() => nativeAppearance.setTheme(themeSetting), [nativeAppearance, themeSetting]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <LocalizerContext value={localizer}>
      <ThemeProvider theme={theme}>
        <StatusBar style={isDark ? "light" : "dark"} />
        {children}
      </ThemeProvider>
    </LocalizerContext>
  );
}
