import { Platform } from "react-native";

import type { LayoutDirection } from "@/services/layout-direction";
import type { Services } from "@/services/services";

import { createBrowserLayoutDirection } from "../browser/layout-direction";
import { registerAction, registerScenario } from "../scenarios";

/** The root layout sets the direction when it mounts, so a throw here reaches its error screen. */
function addLaunchScenario(layoutDirection: LayoutDirection): LayoutDirection {
  const shouldThrow = registerScenario("launch", { normal: false, "unexpected error": true });
  registerAction("Reload the app", layoutDirection.reloadApp);
  return {
    ...layoutDirection,
    setRtl: (isRtl) => {
      if (shouldThrow()) throw new Error('The "launch" scenario is "unexpected error"');
      layoutDirection.setRtl(isRtl);
    },
  };
}

export function createSettingsStandIns(services: Services): Partial<Services> {
  const isBrowser = Platform.OS === "web";
  return {
    layoutDirection: addLaunchScenario(
      isBrowser ? createBrowserLayoutDirection() : services.layoutDirection,
    ),
  };
}
