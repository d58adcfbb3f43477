import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import type { KeyValueStorage } from "./key-value-storage";

const RELOAD_TARGET_KEY = "dramworth:v1:layout-reload-target";

export type LayoutDirection = {
  /** The direction that the app was launched with. */
  isRtl: boolean;
  /** Takes effect at the next launch or reload. */
  setRtl: (isRtl: boolean) => void;
  reloadApp: () => Promise<void>;
};

export const phoneLayoutDirection: LayoutDirection = {
  isRtl: I18nManager.isRTL,
  setRtl: (isRtl) => {
    // Without allowRTL(false), an Arabic or Hebrew phone would also mirror the other languages.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  reloadApp: () => reloadAppAsync("Layout direction changed"),
};

/**
 * Reloads the app when its layout differs from `isRtl`. The target is stored first, so a host that
 * ignores the direction, such as Expo Go, reloads once instead of in a loop.
 */
export async function reloadForDirection(
  isRtl: boolean,
  layoutDirection: LayoutDirection,
  storage: KeyValueStorage,
): Promise<void> {
  const previousTarget = await storage.getItem(RELOAD_TARGET_KEY);
  const target = isRtl ? "rtl" : "ltr";
  if (layoutDirection.isRtl === isRtl) {
    if (previousTarget !== null) await storage.removeItem(RELOAD_TARGET_KEY);
  } else if (previousTarget !== target) {
    await storage.setItem(RELOAD_TARGET_KEY, target);
    await layoutDirection.reloadApp();
  }
}
