import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import { getBottleName } from "@/lib/collection/bottle-name";

const FADE_IN = FadeInDown.duration(180);
// Larger text would leave no room for the name beside the button.
const MAX_FONT_SCALE = 1.4;

type UndoToastProps = { name: string; onUndo: () => void };

function UndoToast({ name, onUndo }: UndoToastProps) {
  const backgroundColor = useAppTheme().colors.inverseSurface;
  const { t } = useLocalizer();
  const message = t("collection.deleted", { name });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Animated.View entering={FADE_IN} style={[styles.toast, { backgroundColor }]}>
      <Text
        color="inverseOnSurface"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Touchable
        aria-label={t("collection.undoLabel", { name })}
        onPress={onUndo}
        style={styles.button}
      >
        <Text variant="strong" color="inversePrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t("collection.undo")}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** One toast per pending deletion, each shown for the whole of its own undo period. */
export function UndoToasts() {
  const pendingDeletions = useAppStore("collection", (state) => state.pendingDeletions);
  const undoDeletion = useAppStore("collection", (state) => state.undoDeletion);
  const hasAppToast = useAppStore("toast", (state) => state.message !== null);
  return (
    <View style={[styles.stack, hasAppToast && styles.aboveAppToast]}>
      {pendingDeletions.map(({ bottle }) => (
        <UndoToast
          key={bottle.id}
          name={getBottleName(bottle)}
          onUndo={() => undoDeletion(bottle.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    start: 12,
    end: 12,
    bottom: 12,
    gap: 8,
    pointerEvents: "box-none",
  },
  aboveAppToast: { bottom: 88 },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: 16,
    borderRadius: 12,
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.25)",
  },
  message: { flex: 1, paddingVertical: 8 },
  button: { minHeight: 52, justifyContent: "center", paddingHorizontal: 16 },
});
