import type { PropsWithChildren } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useAppTheme } from "@/hooks/use-app-theme";
import { CARD_RADIUS } from "@/lib/theme/theme";

// Reanimated skips entering animations when the system asks for reduced motion.
const FADE_IN = FadeIn.duration(180);

type CardProps = PropsWithChildren<{
  /** Rows bring their own vertical padding. */
  hasRows?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ hasRows = false, style, children }: CardProps) {
  const backgroundColor = useAppTheme().colors.surface;
  return (
    <Animated.View
      entering={FADE_IN}
      style={[styles.card, hasRows && styles.rows, { backgroundColor }, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 16,
    gap: 8,
    borderRadius: CARD_RADIUS,
    boxShadow: "0 1px 3px rgba(60, 35, 10, 0.1)",
  },
  rows: { paddingVertical: 4, gap: 0 },
});
