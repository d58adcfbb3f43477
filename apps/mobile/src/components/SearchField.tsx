import { StyleSheet, TextInput, type TextInputProps, View, type ViewProps } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import { MIN_TOUCH_SIZE } from "@/lib/theme/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchFieldProps = Pick<TextInputProps, "autoFocus" | "maxLength" | "placeholder"> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: ViewProps["style"];
};

export function SearchField({ label, style, ...props }: SearchFieldProps) {
  const { colors, typography } = useAppTheme();
  const { t, isRtl } = useLocalizer();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }, style]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={[
          styles.input,
          {
            fontFamily: typography.body.fontFamily,
            color: colors.onSurface,
            textAlign: isRtl ? "right" : "left",
          },
        ]}
      />
      {props.value !== "" && (
        <IconButton icon="close" label={t("common.clear")} onPress={() => props.onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: 8, paddingStart: 12, borderRadius: 22 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
