import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { MoneyField } from "@/components/MoneyField";
import { Text } from "@/components/Text";
import { PriceRange } from "@/components/valuation/PriceRange";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { parseMoneyInput } from "@/lib/money/parse-money-input";
import {
  compareAskingPrice,
  describeComparison,
  type PriceDirection,
} from "@/lib/valuation/asking-price";
import type { ValueEstimate } from "@/lib/valuation/value-estimate";

const DIRECTION_ICONS: Record<PriceDirection, IconName> = {
  below: "arrow-down",
  at: "approximately-equal",
  above: "arrow-up",
};

type AskingPriceCardProps = {
  /** Null while there is no price. The typed text is kept for the next match. */
  estimate: ValueEstimate | null;
  isMatchReliable: boolean;
};

/** Its colors stay neutral: whether a price is good is the buyer's judgement. */
export function AskingPriceCard({ estimate, isMatchReliable }: AskingPriceCardProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isNarrow = useIsNarrow();
  const [text, setText] = useState("");
  if (!estimate || estimate.kind === "none") return null;

  const { currency, kind } = estimate;
  const askingAmount = parseMoneyInput(text, currency);
  const comparison = askingAmount
    ? compareAskingPrice(askingAmount, estimate, isMatchReliable)
    : null;

  return (
    <Card>
      <Text variant="overline">{t("askingPrice.title")}</Text>
      <View style={styles.row}>
        <View style={[styles.field, isNarrow && styles.fullWidth]}>
          <MoneyField
            isLabelHidden
            label={t("askingPrice.title")}
            currency={currency}
            value={text}
            onChangeText={setText}
          />
        </View>
        <View aria-live="polite" style={styles.verdict}>
          {comparison ? (
            <Badge
              icon={DIRECTION_ICONS[comparison.direction]}
              label={describeComparison(comparison, kind, localizer)}
            />
          ) : (
            <Text variant="secondary">{t("askingPrice.prompt")}</Text>
          )}
        </View>
      </View>
      {comparison && <PriceRange estimate={estimate} askingAmount={askingAmount} />}
      {comparison && kind === "auction" && <Text variant="caption">{t("sales.feesNote")}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 8 },
  field: { flexGrow: 1, flexBasis: 110 },
  fullWidth: { flexBasis: "100%" },
  verdict: { flexGrow: 3, flexBasis: 132, justifyContent: "center" },
});
