import type { Translate } from "@/lib/i18n/localizer";

import { joinFacts } from "./bottle-name";
import type { CollectionTotal } from "./collection-total";

/** Returns the line below a total: "6 bottles · 1 unpriced". */
export function describeCounts(
  { bottleCount, unpricedCount }: Pick<CollectionTotal, "bottleCount" | "unpricedCount">,
  t: Translate,
): string {
  return joinFacts([
    t("collection.bottleCount", { count: bottleCount }),
    unpricedCount > 0 && t("collection.unpricedCount", { count: unpricedCount }),
  ]);
}
