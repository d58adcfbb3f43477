import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDisplayMoney } from "@/hooks/use-display-money";
import { useLocalizer } from "@/hooks/use-localizer";
import { LEFT_TO_RIGHT } from "@/lib/theme/theme";
import type { ValueEstimate } from "@/lib/valuation/value-estimate";

const MARKER_SIZE = 18;

type PriceRangeProps = {
  estimate: ValueEstimate;
  /** In the estimate's currency. Its tick stops at the track's end when outside the range. */
  askingAmount?: number | null;
};

/** The observed range with the typical price marked. As a chart, it runs left to right. */
export function PriceRange({ estimate, askingAmount = null }: PriceRangeProps) {
  const { colors } = useAppTheme();
  const { t, formatMoney } = useLocalizer();
  const toDisplayMoney = useDisplayMoney();
  const { low, typical, high, currency } = estimate;
  if (low === null || typical === null || high === null) return null;

  const formatAmount = (amount: number) => formatMoney(toDisplayMoney({ amount, currency }));
  const getRatio = (amount: number) => Math.min(1, Math.max(0, (amount - low) / (high - low)));
  const typicalRatio = getRatio(typical);

  return (
    <View style={[styles.range, LEFT_TO_RIGHT]}>
      {high > low && (
        <View aria-hidden style={styles.chart}>
          <LinearGradient
            colors={[colors.primaryContainer, colors.chartLine, colors.primaryContainer]}
            locations={[0, typicalRatio, 1]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.track}
          />
          <View style={styles.markerRow}>
            <View style={{ flex: typicalRatio }} />
            <View
              style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.surface }]}
            />
            <View style={{ flex: 1 - typicalRatio }} />
          </View>
          {askingAmount !== null && (
            <View style={styles.markerRow}>
              <View style={{ flex: getRatio(askingAmount) }} />
              <View style={[styles.tick, { backgroundColor: colors.onSurface }]} />
              <View style={{ flex: 1 - getRatio(askingAmount) }} />
            </View>
          )}
        </View>
      )}
      <View style={styles.limits}>
        <Text variant="secondary">
          {t("valueCard.low")} <Text variant="section">{formatAmount(low)}</Text>
        </Text>
        <Text variant="secondary">
          {t("valueCard.high")} <Text variant="section">{formatAmount(high)}</Text>
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: 4, marginTop: 4 },
  chart: { height: MARKER_SIZE, justifyContent: "center" },
  track: { height: 6, borderRadius: 3 },
  markerRow: { position: "absolute", width: "100%", flexDirection: "row" },
  dot: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2, borderWidth: 3 },
  tick: { width: 3, height: MARKER_SIZE, borderRadius: 2 },
  limits: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});
