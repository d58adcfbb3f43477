import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, MIN_TOUCH_SIZE } from "@/lib/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon, label, onPress, color, isDisabled, style }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.38 },
});
