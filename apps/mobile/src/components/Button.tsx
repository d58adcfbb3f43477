import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { type ColorName, MAX_PINNED_FONT_SCALE } from "@/lib/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonColors = { content: ColorName; background?: ColorName; border?: ColorName };

const VARIANTS = {
  filled: { content: "onPrimary", background: "primary" },
  tonal: { content: "onPrimaryContainer", background: "primaryContainer" },
  outlined: { content: "primary", border: "outline" },
  filledOnDark: { content: "summaryStart", background: "amber" },
  outlinedOnDark: { content: "onSummary", border: "onSummaryVariant" },
  text: { content: "primary" },
  destructive: { content: "onError", background: "error" },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  content: "onSurfaceDisabled",
  background: "surfaceVariant",
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Limits the font scale of a button that does not scroll, as the system does for its bars. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Unlike Paper's Button, the label wraps, so long translations and large fonts stay readable. */
export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled = false,
  isLoading = false,
  isPinned = false,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { content, background, border }: ButtonColors = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        background && variant !== "text" && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant="strong"
        color={content}
        maxFontSizeMultiplier={isPinned ? MAX_PINNED_FONT_SCALE : undefined}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 24,
  },
  label: { flexShrink: 1 },
});
