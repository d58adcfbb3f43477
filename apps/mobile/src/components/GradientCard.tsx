import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";

type GradientCardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** Dark in both themes; its text uses the `onSummary` colors. */
export function GradientCard({ style, children }: GradientCardProps) {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ card: { padding: 20, borderRadius: 20 } });
