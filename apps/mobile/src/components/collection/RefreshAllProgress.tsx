import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import { SCREEN_MARGIN } from "@/lib/theme/theme";

export function RefreshAllProgress() {
  const { colors } = useAppTheme();
  const { t, formatNumber } = useLocalizer();
  const progress = useAppStore("refresh", (state) => state.progress);
  const cancelRefreshAll = useAppStore("refresh", (state) => state.cancelRefreshAll);
  const isNarrow = useIsNarrow();
  if (!progress) return null;

  const completedCount = progress.refreshedCount + progress.failedCount;
  const label = t("refreshAll.progress", {
    completed: formatNumber(completedCount),
    total: formatNumber(progress.totalCount),
  });

  return (
    <View style={{ backgroundColor: colors.primaryContainer }}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="section" color="onPrimaryContainer">
            {label}
          </Text>
          {progress.isWaiting && (
            <Text variant="caption" color="onPrimaryContainer">
              {t("refreshAll.waiting")}
            </Text>
          )}
        </View>
        {isNarrow ? (
          <IconButton icon="close" label={t("common.cancel")} onPress={cancelRefreshAll} />
        ) : (
          <Button variant="text" label={t("common.cancel")} onPress={cancelRefreshAll} />
        )}
      </View>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          progress={completedCount / Math.max(progress.totalCount, 1)}
          style={{ backgroundColor: colors.outlineVariant }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingStart: SCREEN_MARGIN },
  labels: { flex: 1, paddingVertical: 6 },
  bar: { height: 4 },
});
