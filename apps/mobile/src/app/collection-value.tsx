import { View } from "react-native";

import { Button } from "@/components/Button";
import { CollectionValueCard } from "@/components/charts/CollectionValueCard";
import { EmptyState } from "@/components/EmptyState";
import { PriceText } from "@/components/PriceText";
import { MostValuableSection } from "@/components/pro/MostValuableSection";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { useCollectionTotal } from "@/hooks/use-collection";
import { useIsPro } from "@/hooks/use-is-pro";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenPaywall } from "@/hooks/use-open-paywall";
import { describeCounts } from "@/lib/collection/describe-counts";

export default function CollectionValueScreen() {
  const { t } = useLocalizer();
  const isPro = useIsPro();
  return (
    <Screen title={t("collectionValue.title")}>
      <ScrollContent>{isPro ? <CollectionValue /> : <LockedState />}</ScrollContent>
    </Screen>
  );
}

function CollectionValue() {
  const { t, formatMoney } = useLocalizer();
  const { total, lines, ...counts } = useCollectionTotal();
  return (
    <>
      <View>
        <Text variant="overline">{t("collection.totalWorth")}</Text>
        <PriceText>{formatMoney(total, "always")}</PriceText>
        <Text variant="secondary">{describeCounts(counts, t)}</Text>
      </View>
      <CollectionValueCard />
      <MostValuableSection lines={lines} />
      <View>
        <Text variant="caption">{t("collectionValue.note")}</Text>
        <Text variant="caption">{t("common.disclaimer")}</Text>
      </View>
    </>
  );
}

function LockedState() {
  const { t } = useLocalizer();
  const openPaywall = useOpenPaywall();
  return (
    <EmptyState icon="lock-outline" title={t("collectionValue.locked")} message={t("pro.included")}>
      <Button label={t("pro.get")} onPress={() => openPaywall("collection-value")} />
    </EmptyState>
  );
}
