import { useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

import { Text } from "./Text";

type TextFieldProps = TextInputProps & {
  label: string;
  /** Set when a heading next to the field already shows `label`. */
  isLabelHidden?: boolean;
  error?: string;
};

export function TextField({ label, isLabelHidden, error, style, ...props }: TextFieldProps) {
  const { colors, typography } = useAppTheme();
  const { isRtl } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="section">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            fontFamily: typography.body.fontFamily,
            color: colors.onSurface,
            borderColor: error ? colors.error : validBorderColor,
            // Unlike Text, TextInput does not mirror its alignment.
            textAlign: isRtl ? "right" : "left",
          },
          style,
        ]}
      />
      {error ? (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 48, padding: 12, borderWidth: 1, borderRadius: 12, fontSize: 16 },
  multiline: { minHeight: 88, textAlignVertical: "top" },
});
