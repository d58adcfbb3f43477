import { isThisYear } from "date-fns";
import { View, type ViewStyle } from "react-native";

import { Text } from "@/components/Text";
import { useDisplayMoney } from "@/hooks/use-display-money";
import { useLocalizer } from "@/hooks/use-localizer";
import type { BottleRecord } from "@/lib/collection/bottle";
import { joinFacts } from "@/lib/collection/bottle-name";
import { getSnapshotValue } from "@/lib/collection/collection-total";

type RowValueProps = { record: BottleRecord; style: ViewStyle };

/** The value of one bottle and the date of its snapshot. */
export function RowValue({ record, style }: RowValueProps) {
  const { t, formatDate, formatMoney } = useLocalizer();
  const toDisplayMoney = useDisplayMoney();
  const { bottle, snapshot } = record;
  const value = getSnapshotValue(record);
  const isAwaitingValue = !snapshot && bottle.catalogId !== null;

  return (
    <View style={style}>
      {value ? (
        <Text variant="rowPrice" maxFontSizeMultiplier={1.6}>
          {formatMoney(toDisplayMoney(value))}
        </Text>
      ) : (
        <Text variant="secondary">
          {t(isAwaitingValue ? "collection.notValued" : "collection.noPrice")}
        </Text>
      )}
      {snapshot && (
        <Text variant="caption">
          {joinFacts([
            snapshot.kind === "retail" && t("collection.retail"),
            formatDate(snapshot.takenAt, isThisYear(snapshot.takenAt) ? "dayMonth" : "full"),
          ])}
        </Text>
      )}
    </View>
  );
}
