import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { MIN_TOUCH_SIZE } from "@/lib/theme/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                variant="section"
                color={isSelected ? "onPrimary" : "onSurfaceVariant"}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: 22 },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  pill: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: 4,
    borderRadius: 18,
    overflow: "hidden",
  },
});
