import { StyleSheet, View } from "react-native";

import { GradientCard } from "@/components/GradientCard";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIsPro } from "@/hooks/use-is-pro";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenPaywall } from "@/hooks/use-open-paywall";

export function ProStatusCard() {
  const { t } = useLocalizer();
  const isPro = useIsPro();
  const openPaywall = useOpenPaywall();

  const card = (
    <GradientCard style={styles.card}>
      <Icon name="gavel" size={28} color="amber" />
      <View style={styles.titles}>
        <Text variant="heading" color="onSummary">
          {t(isPro ? "pro.name" : "pro.get")}
        </Text>
        <Text variant="secondary" color="onSummaryVariant">
          {t(isPro ? "pro.active" : "pro.summary")}
        </Text>
      </View>
      <Icon
        name={isPro ? "check-decagram" : "chevron-right"}
        color={isPro ? "amber" : "onSummaryVariant"}
      />
    </GradientCard>
  );

  return isPro ? card : <Touchable onPress={() => openPaywall("settings")}>{card}</Touchable>;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, padding: 16 },
  titles: { flex: 1 },
});
