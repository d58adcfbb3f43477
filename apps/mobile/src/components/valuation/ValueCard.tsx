import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { PriceText } from "@/components/PriceText";
import { Text } from "@/components/Text";
import { useDisplayMoney } from "@/hooks/use-display-money";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenLink } from "@/hooks/use-open-link";
import { isHttpsUrl } from "@/lib/api/https-url";
import type { MessageKey } from "@/lib/i18n/messages";
import { describePriceBasis, describePriceTerms } from "@/lib/valuation/describe-estimate";
import type { ValueEstimate } from "@/lib/valuation/value-estimate";

import { AuctionEvidence } from "./AuctionEvidence";
import { ValueCardFrame } from "./ValueCardFrame";

type ValueCardProps = {
  /** Null when the bottle has never been valued. */
  estimate: ValueEstimate | null;
  catalogId: string | null;
  showsDate?: boolean;
  /** A button beside the price, or below it when the row is too narrow. */
  action?: ReactNode;
};

function getUnpricedMessageKey({ estimate, catalogId }: ValueCardProps): MessageKey {
  if (catalogId === null) return "valueCard.uncataloguedMessage";
  return estimate ? "valueCard.noneMessage" : "valueCard.notValuedMessage";
}

export function ValueCard({ estimate, catalogId, showsDate = false, action }: ValueCardProps) {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney } = localizer;
  const toDisplayMoney = useDisplayMoney();
  const openLink = useOpenLink();
  const listingsUrl = estimate?.listingsUrl ?? null;
  const isPriced = estimate !== null && estimate.typical !== null;
  const basis = isPriced
    ? describePriceBasis(estimate, localizer)
    : t(getUnpricedMessageKey({ estimate, catalogId }));

  return (
    <ValueCardFrame notes={isPriced ? describePriceTerms(estimate, localizer) : []}>
      <View>
        <Text variant="overline">
          {t(isPriced ? `valueCard.${estimate.kind}` : "valueCard.title")}
        </Text>
        <View style={styles.priceRow}>
          <View style={styles.price}>
            {isPriced ? (
              <PriceText>
                {formatMoney(
                  toDisplayMoney({ amount: estimate.typical!, currency: estimate.currency }),
                )}
              </PriceText>
            ) : (
              <Text variant="title" style={styles.unpriced}>
                {t("valueCard.none")}
              </Text>
            )}
          </View>
          {action}
        </View>
        {basis !== "" && <Text variant="secondary">{basis}</Text>}
        {showsDate && estimate && (
          <Text variant="secondary">
            {t("valueCard.valuedOn", { date: formatDate(estimate.takenAt) })}
          </Text>
        )}
      </View>
      {estimate?.kind === "auction" && (
        <AuctionEvidence estimate={estimate} catalogId={catalogId} />
      )}
      {isHttpsUrl(listingsUrl) && (
        <Button
          variant="tonal"
          icon="open-in-new"
          label={t("valueCard.viewListings")}
          onPress={() => openLink(listingsUrl)}
          style={styles.listingsButton}
        />
      )}
    </ValueCardFrame>
  );
}

const styles = StyleSheet.create({
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    marginBottom: 2,
  },
  // Takes the spare width of a shared line, so `action` grows only on a line of its own.
  price: { flexGrow: 1000, maxWidth: "100%" },
  unpriced: { marginVertical: 6 },
  listingsButton: { marginBottom: 4 },
});
