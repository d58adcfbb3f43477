import { ActivityIndicator, StyleSheet } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

export function LoadingState() {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: 32 } });
