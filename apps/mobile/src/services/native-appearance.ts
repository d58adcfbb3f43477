import { Appearance } from "react-native";

/** The theme of what the system draws: the keyboard, pickers, share sheet and navigation bar. */
export type NativeAppearance = { setTheme: (theme: "system" | "light" | "dark") => void };

export const phoneNativeAppearance: NativeAppearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
