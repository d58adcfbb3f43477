import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";

type TaskProgressProps = { label: string; progress: number; onCancel?: () => void };

export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
  const { t, formatPercent } = useLocalizer();
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <View style={styles.labels}>
          <Text variant="section" aria-live="polite" style={styles.label}>
            {label}
          </Text>
          <Text variant="secondary">{formatPercent(progress)}</Text>
        </View>
        <View>
          <ProgressBar aria-label={label} animatedValue={progress} style={styles.bar} />
        </View>
      </View>
      {onCancel && <Button variant="text" label={t("common.cancel")} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
  status: { flexGrow: 1, flexBasis: 120, gap: 8 },
  labels: { flexDirection: "row", gap: 8 },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: 3 },
});
