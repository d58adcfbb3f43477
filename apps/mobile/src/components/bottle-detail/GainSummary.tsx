import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import { computeGain } from "@/lib/collection/gain";
import type { Money } from "@/lib/money/money";

type GainSummaryProps = { unitValue: Money; pricePaid: Money; quantity: number };

export function GainSummary({ unitValue, pricePaid, quantity }: GainSummaryProps) {
  const { t, formatMoney, formatPercent } = useLocalizer();
  const currency = useAppStore("settings", (state) => state.currency);
  const unitsPerEuro = useAppStore("exchangeRates", (state) => state.unitsPerEuro);
  const gain = computeGain(unitValue, pricePaid, quantity, currency, unitsPerEuro);
  if (!gain) return null;
  if (gain.amount === 0) return <Badge icon="equal" label={t("bottleDetail.noChange")} />;

  const direction = gain.amount > 0 ? "gain" : "loss";
  const amount = formatMoney({ amount: Math.abs(gain.amount), currency });
  const label =
    gain.ratio === null
      ? t("bottleDetail.gainWithoutPercent", { amount })
      : t(`bottleDetail.${direction}`, { amount, percent: formatPercent(Math.abs(gain.ratio)) });

  return (
    <View style={styles.row}>
      <Badge
        icon={direction === "gain" ? "arrow-up" : "arrow-down"}
        tone={direction === "gain" ? "success" : "error"}
        label={label}
      />
      {quantity > 1 && (
        <Text variant="secondary">{t("bottleDetail.gainForAll", { count: quantity })}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
});
