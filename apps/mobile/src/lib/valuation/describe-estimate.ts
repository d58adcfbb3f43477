import { joinFacts } from "@/lib/collection/bottle-name";
import type { Localizer } from "@/lib/i18n/localizer";
import type { MessageKey } from "@/lib/i18n/messages";

import type { ValueEstimate } from "./value-estimate";

// Hermes has no Intl.DisplayNames, so any other market shows its ISO 3166 code.
const MARKET_NAME_KEYS: Partial<Record<string, MessageKey>> = {
  "CA-BC": "marketNames.CA-BC",
  "US-OR": "marketNames.US-OR",
};

/** Returns the line below the price: what the figure is based on. */
export function describePriceBasis(estimate: ValueEstimate, { t, formatDate }: Localizer): string {
  const { kind, salesCount, windowMonths, retailSource } = estimate;
  if (kind === "auction") {
    return joinFacts([
      t("valueCard.salesCount", { count: salesCount }),
      t("valueCard.window", { count: windowMonths }),
      t("valueCard.hammerPrice"),
    ]);
  }
  if (!retailSource) return "";
  const marketNameKey = MARKET_NAME_KEYS[retailSource.market];
  return joinFacts([
    marketNameKey ? t(marketNameKey) : retailSource.market,
    formatDate(retailSource.date, "monthYear"),
    t(retailSource.includesTax ? "valueCard.includesTax" : "valueCard.excludesTax"),
  ]);
}

/** Returns the sentences that name the price's sources and the bottle that it applies to. */
export function describePriceTerms(
  { sourceNames, volumeMl }: ValueEstimate,
  { t, formatNumber }: Localizer,
): string[] {
  const condition = t("valueCard.condition", { volume: formatNumber(volumeMl) });
  if (sourceNames.length === 0) return [condition];
  return [t("valueCard.source", { names: sourceNames.join(", ") }), condition];
}
