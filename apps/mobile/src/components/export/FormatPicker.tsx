import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ExportFormat } from "@/hooks/use-export";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { CARD_RADIUS } from "@/lib/theme/theme";

const OPTIONS = [
  { format: "csv", name: "CSV", icon: "file-delimited-outline", hint: "export.csvHint" },
  { format: "pdf", name: "PDF", icon: "file-pdf-box", hint: "export.pdfHint" },
] as const;

type FormatPickerProps = {
  value: ExportFormat;
  isDisabled: boolean;
  onChange: (format: ExportFormat) => void;
};

export function FormatPicker({ value, isDisabled, onChange }: FormatPickerProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const isNarrow = useIsNarrow();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primaryContainer };

  return (
    <View
      role="radiogroup"
      aria-label={t("export.format")}
      style={[styles.options, !isNarrow && styles.row]}
    >
      {OPTIONS.map(({ format, name, icon, hint }) => {
        const isSelected = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(format)}
            style={[
              styles.option,
              !isNarrow && styles.column,
              isSelected ? selectedStyle : { borderColor: colors.outlineVariant },
            ]}
          >
            <View style={styles.icons}>
              <Icon name={icon} size={28} color="primary" />
              {isSelected && <Icon name="check-circle" size={20} color="primary" />}
            </View>
            <Text variant="strong">{name}</Text>
            <Text variant="secondary">{t(hint)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 12 },
  row: { flexDirection: "row" },
  column: { flex: 1 },
  option: { padding: 12, borderWidth: 2, borderRadius: CARD_RADIUS },
  icons: { flexDirection: "row", justifyContent: "space-between", marginBottom: 6 },
});
