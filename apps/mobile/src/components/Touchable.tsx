import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

const PRESSED_STYLE = { opacity: 0.6 };

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role and pressed feedback. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
