import Constants from "expo-constants";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { GradientCard } from "@/components/GradientCard";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";

export function AppIdentityCard() {
  const { t } = useLocalizer();
  return (
    <GradientCard style={styles.card}>
      <Image aria-hidden source={require("../../../assets/splash-icon.png")} style={styles.mark} />
      <Text variant="bottleName" color="onSummary" isCentered>
        Dramworth
      </Text>
      <Text variant="secondary" color="onSummaryVariant" isCentered>
        {t("about.version", { version: Constants.expoConfig?.version ?? "" })}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  mark: { width: 80, height: 80, marginBottom: 4 },
});
