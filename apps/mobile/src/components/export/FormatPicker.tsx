import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ExportFormat } from "@/hooks/use-export";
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
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.primaryContainer };

  return (
    <View role="radiogroup" aria-label={t("export.format")} style={styles.options}>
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
  options: { flexDirection: "row", gap: 12 },
  option: { flex: 1, padding: 12, borderWidth: 2, borderRadius: CARD_RADIUS },
  icons: { flexDirection: "row", justifyContent: "space-between", marginBottom: 6 },
});
