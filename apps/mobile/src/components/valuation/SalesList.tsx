import { FlatList, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { PriceText } from "@/components/PriceText";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Sale } from "@/lib/api/types";
import { SCREEN_MARGIN } from "@/lib/theme/theme";
import { describePriceBasis } from "@/lib/valuation/describe-estimate";
import type { ValueEstimate } from "@/lib/valuation/value-estimate";

import { PriceRange } from "./PriceRange";
import { SaleRow } from "./SaleRow";

const INITIAL_ROW_COUNT = 14;

type SalesListProps = { sales: Sale[]; estimate: ValueEstimate };

/** `estimate` is the auction price that `sales` give. */
export function SalesList({ sales, estimate }: SalesListProps) {
  const backgroundColor = useAppTheme().colors.surface;
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { typical, currency } = estimate;
  return (
    <FlatList
      data={sales}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({ item }) => (
        <View style={{ backgroundColor }}>
          <Divider />
          <View style={styles.row}>
            <SaleRow sale={item} currency={currency} />
          </View>
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.summary}>
          <Text variant="overline">{t("valueCard.auction")}</Text>
          <PriceText>{formatMoney({ amount: typical!, currency })}</PriceText>
          <Text variant="secondary">{describePriceBasis(estimate, localizer)}</Text>
          <PriceRange estimate={estimate} />
        </View>
      }
      ListFooterComponent={
        <>
          <Divider />
          <Text variant="caption" style={styles.summary}>
            {t("sales.feesNote")} {t("common.disclaimer")}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: SCREEN_MARGIN },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 2 },
});
