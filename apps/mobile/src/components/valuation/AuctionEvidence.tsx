import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useDisplayMoney } from "@/hooks/use-display-money";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { MIN_TOUCH_SIZE } from "@/lib/theme/theme";
import { MIN_RELIABLE_SALES_COUNT, type ValueEstimate } from "@/lib/valuation/value-estimate";

import { PriceRange } from "./PriceRange";

type AuctionEvidenceProps = { estimate: ValueEstimate; catalogId: string | null };

/** The range of the sales behind an auction price, and the way to their list. */
export function AuctionEvidence({ estimate, catalogId }: AuctionEvidenceProps) {
  const { t, formatDate, formatMoney } = useLocalizer();
  const toDisplayMoney = useDisplayMoney();
  const isNarrow = useIsNarrow();
  const router = useRouter();
  const { latestSale, salesCount, currency } = estimate;

  return (
    <>
      <PriceRange estimate={estimate} />
      {salesCount < MIN_RELIABLE_SALES_COUNT && (
        <Notice icon="information-outline" message={t("valueCard.thinEstimate")} />
      )}
      {latestSale && catalogId !== null && (
        <View style={styles.latestSale}>
          <Divider />
          <Touchable
            accessibilityHint={t("valueCard.seeSales")}
            onPress={() => router.navigate({ pathname: "/sales", params: { catalogId } })}
            style={styles.row}
          >
            <View style={[styles.texts, !isNarrow && styles.inline]}>
              <View style={[styles.label, !isNarrow && styles.fill]}>
                <Text variant="secondary">{t("valueCard.latestSale")} ·</Text>
                <Text variant="secondary">{formatDate(latestSale.soldAt)}</Text>
              </View>
              <Text variant="section">
                {formatMoney(toDisplayMoney({ amount: latestSale.hammer, currency }))}
              </Text>
            </View>
            <Icon name="chevron-right" size={20} />
          </Touchable>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  latestSale: { marginTop: 4, marginBottom: -4 },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 4 },
  texts: { flex: 1, paddingVertical: 8 },
  inline: { flexDirection: "row", alignItems: "center", gap: 4 },
  // The date wraps as a whole.
  label: { flexDirection: "row", flexWrap: "wrap", columnGap: 4 },
  fill: { flex: 1 },
});
