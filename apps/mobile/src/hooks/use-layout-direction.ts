import { useEffect } from "react";

import { reloadForDirection } from "@/services/layout-direction";

import { useLocalizer } from "./use-localizer";
import { useServices } from "./use-services";

/** Keeps the layout in the language's direction. The language changes only once it is saved. */
export function useLayoutDirection(): void {
  const { layoutDirection, storage } = useServices();
  const { isRtl } = useLocalizer();

  useEffect(() => {
    layoutDirection.setRtl(isRtl);
    // If storage fails, there is no reload, and the direction applies at the next launch.
    reloadForDirection(isRtl, layoutDirection, storage).catch(() => {});
  }, [isRtl, layoutDirection, storage]);
}
