import { isThisYear } from "date-fns";
import { View, type ViewStyle } from "react-native";

import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";
import type { BottleRecord } from "@/lib/collection/bottle";
import { joinFacts } from "@/lib/collection/bottle-name";

type RowValueProps = { record: BottleRecord; priceText: string | undefined; style: ViewStyle };

/** The value of one bottle and the date of its snapshot. */
export function RowValue({ record, priceText, style }: RowValueProps) {
  const { t, formatDate } = useLocalizer();
  const { bottle, snapshot } = record;
  const isAwaitingValue = !snapshot && bottle.catalogId !== null;

  return (
    <View style={style}>
      {priceText ? (
        <Text variant="rowPrice" maxFontSizeMultiplier={1.6}>
          {priceText}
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
