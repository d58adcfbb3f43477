import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppTheme } from "@/hooks/use-app-theme";
import { usePhotoUri } from "@/hooks/use-collection";
import { useDisplayMoney } from "@/hooks/use-display-money";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import type { BottleRecord } from "@/lib/collection/bottle";
import { getAgeLabel, getBottleName, joinFacts } from "@/lib/collection/bottle-name";
import { getSnapshotValue } from "@/lib/collection/collection-total";
import { SCREEN_MARGIN } from "@/lib/theme/theme";

import { RowValue } from "./RowValue";
import { SwipeToDelete } from "./SwipeToDelete";

type CollectionRowProps = {
  record: BottleRecord;
  onOpen: (bottleId: string) => void;
  onDelete: (bottleId: string) => void;
};

/** A record keeps its identity until it changes, so an edit renders only its own row. */
export const CollectionRow = memo(function CollectionRow({
  record,
  onOpen,
  onDelete,
}: CollectionRowProps) {
  const { colors } = useAppTheme();
  const { t, formatMoney } = useLocalizer();
  const toDisplayMoney = useDisplayMoney();
  const value = getSnapshotValue(record);
  const priceText = value ? formatMoney(toDisplayMoney(value)) : undefined;
  const isNarrow = useIsNarrow(priceText);
  const { bottle } = record;
  const photoUri = usePhotoUri(bottle.photoPath);
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <SwipeToDelete itemId={bottle.id} onDelete={onDelete}>
      <View style={[styles.surface, surfaceStyle]}>
        <Touchable
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === "delete") onDelete(bottle.id);
          }}
          onPress={() => onOpen(bottle.id)}
          style={styles.row}
        >
          <BottleThumbnail photoUri={photoUri} />
          <View style={styles.titles}>
            <Text variant="strong" numberOfLines={3}>
              {getBottleName(bottle)}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {joinFacts([
                getAgeLabel(bottle.ageYears, t),
                bottle.quantity > 1 && t("collection.quantity", { quantity: bottle.quantity }),
                bottle.bottler,
                bottle.bottling,
              ])}
            </Text>
            {isNarrow && (
              <RowValue record={record} priceText={priceText} style={styles.valueBelow} />
            )}
          </View>
          {!isNarrow && (
            <RowValue record={record} priceText={priceText} style={styles.valueBeside} />
          )}
        </Touchable>
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  surface: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  titles: { flex: 1, gap: 1 },
  valueBeside: { maxWidth: "42%", alignItems: "flex-end", gap: 2 },
  valueBelow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
