import type { ErrorBoundaryProps } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

export function UnexpectedError({ retry }: ErrorBoundaryProps) {
  const backgroundColor = useAppTheme().colors.background;
  const { t } = useLocalizer();
  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="glass-fragile"
        title={t("unexpectedError.title")}
        message={t("unexpectedError.message")}
      >
        <Button label={t("common.tryAgain")} icon="refresh" onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 48 },
});
