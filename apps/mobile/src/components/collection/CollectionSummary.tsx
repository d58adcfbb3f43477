import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { GradientCard } from "@/components/GradientCard";
import { Icon } from "@/components/Icon";
import { PriceText } from "@/components/PriceText";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIsPro } from "@/hooks/use-is-pro";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenPaywall } from "@/hooks/use-open-paywall";
import type { CollectionTotal } from "@/lib/collection/collection-total";
import { describeCounts } from "@/lib/collection/describe-counts";

type CollectionSummaryProps = { collectionTotal: CollectionTotal };

export function CollectionSummary({ collectionTotal }: CollectionSummaryProps) {
  const { total, bottleCount } = collectionTotal;
  const { t, formatMoney } = useLocalizer();
  const router = useRouter();
  const isPro = useIsPro();
  const openPaywall = useOpenPaywall();

  const card = (
    <GradientCard>
      <View style={styles.titleRow}>
        <Text variant="overline" color="onSummaryVariant" style={styles.title}>
          {t("collection.totalWorth")}
        </Text>
        {bottleCount > 0 && <Icon name="chevron-right" size={22} color="onSummaryVariant" />}
      </View>
      <PriceText color="onSummary">{formatMoney(total, "always")}</PriceText>
      <Text variant="secondary" color="onSummaryVariant">
        {describeCounts(collectionTotal, t)}
      </Text>
    </GradientCard>
  );

  if (bottleCount === 0) return card;
  return (
    <Touchable
      accessibilityHint={t("collection.openValueHint")}
      onPress={() =>
        isPro ? router.navigate("/collection-value") : openPaywall("collection-value")
      }
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: 22, flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
