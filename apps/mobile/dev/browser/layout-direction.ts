import { getLocales } from "expo-localization";
import { I18nManager } from "react-native";

import type { LayoutDirection } from "@/services/layout-direction";

const DIRECTION_KEY = "dramworth-dev:layout-direction";

/** As on a phone, the direction follows the device until it is set, and changes only at launch. */
export function createBrowserLayoutDirection(): LayoutDirection {
  const isRtl = (localStorage.getItem(DIRECTION_KEY) ?? getLocales()[0].textDirection) === "rtl";
  document.dir = isRtl ? "rtl" : "ltr";
  // react-native-web's I18nManager is a stub, and libraries mirror themselves by reading it.
  // Paper reads `getConstants` to undo a phone's swap of left and right, which a browser lacks.
  Object.assign(I18nManager, { isRTL: isRtl });
  return {
    isRtl,
    setRtl: (isNextRtl) => localStorage.setItem(DIRECTION_KEY, isNextRtl ? "rtl" : "ltr"),
    reloadApp: async () => location.reload(),
  };
}
