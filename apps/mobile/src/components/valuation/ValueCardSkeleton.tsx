import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

import { ValueCardFrame } from "./ValueCardFrame";

/** The price, its basis, the range, the latest sale and the listings button. */
const BLOCKS: { width: DimensionValue; height: number }[] = [
  { width: "40%", height: 42 },
  { width: "72%", height: 14 },
  { width: "100%", height: 34 },
  { width: "58%", height: 14 },
  { width: "100%", height: 48 },
];

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

export function ValueCardSkeleton() {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  const { t } = useLocalizer();
  const isMotionReduced = useReducedMotion();
  return (
    <ValueCardFrame>
      <Text variant="overline">{t("valueCard.loading")}</Text>
      <Animated.View
        role="progressbar"
        aria-label={t("common.loading")}
        style={[styles.blocks, !isMotionReduced && PULSE_ANIMATION]}
      >
        {BLOCKS.map((size, index) => (
          <View key={index} style={[styles.block, size, { backgroundColor }]} />
        ))}
      </Animated.View>
    </ValueCardFrame>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 14, marginBottom: 6 },
  block: { borderRadius: 12 },
});
