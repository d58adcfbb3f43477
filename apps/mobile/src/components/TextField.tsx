import { type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

import { Text } from "./Text";

type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** Set when a heading next to the field already shows `label`. */
  isLabelHidden?: boolean;
  /** A unit shown inside the field, such as a currency symbol. */
  prefix?: string;
  error?: string;
};

export function TextField({
  label,
  isLabelHidden,
  prefix,
  error,
  style,
  ...props
}: TextFieldProps) {
  const { colors, typography } = useAppTheme();
  const { isRtl } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="section">{label}</Text>}
      <View style={[styles.box, { borderColor: error ? colors.error : validBorderColor }]}>
        {prefix ? (
          <Text color="onSurfaceVariant" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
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
            prefix ? styles.prefixed : null,
            props.multiline && styles.multiline,
            {
              fontFamily: typography.body.fontFamily,
              color: colors.onSurface,
              // Unlike Text, TextInput does not mirror its alignment.
              textAlign: isRtl ? "right" : "left",
            },
            style,
          ]}
        />
      </View>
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
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: 12 },
  prefix: { marginStart: 12, fontSize: 16 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  prefixed: { paddingStart: 4 },
  multiline: { minHeight: 88, textAlignVertical: "top" },
});
