import { useRouter } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { useLocalizer } from "@/hooks/use-localizer";

// Below this width, the padding and the icon would wrap both labels.
const MIN_REGULAR_WIDTH = 360;

type ResultActionsProps = { isSaving: boolean; onSave: () => void };

export function ResultActions({ isSaving, onSave }: ResultActionsProps) {
  const { t } = useLocalizer();
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  return (
    <View style={styles.actions}>
      <Button
        isPinned
        variant="outlined"
        label={t("result.scanAgain")}
        onPress={() => router.dismissTo("/")}
        style={[styles.scanAgain, isCompact && styles.compact]}
      />
      <Button
        isPinned
        icon={isCompact ? undefined : "plus"}
        label={t("result.save")}
        isLoading={isSaving}
        onPress={onSave}
        style={[styles.save, isCompact && styles.compact]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 10 },
  scanAgain: { maxWidth: "48%" },
  save: { flex: 1 },
  compact: { paddingHorizontal: 12 },
});
