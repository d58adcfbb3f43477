import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveSetting } from "@/hooks/use-save-setting";
import { useAppStore } from "@/hooks/use-stores";
import { LANGUAGES } from "@/lib/i18n/languages";

import { LinkRow } from "./LinkRow";

export function PreferencesCard() {
  const { t, language, formatCurrency } = useLocalizer();
  const theme = useAppStore("settings", (state) => state.theme);
  const currency = useAppStore("settings", (state) => state.currency);
  const saveSetting = useSaveSetting();

  return (
    <Card hasRows>
      <View style={styles.theme}>
        <SegmentedControl
          label={t("settings.theme")}
          options={[
            { value: "system", label: t("settings.themeSystem") },
            { value: "light", label: t("settings.themeLight") },
            { value: "dark", label: t("settings.themeDark") },
          ]}
          value={theme}
          onChange={(value) => void saveSetting("theme", value)}
        />
      </View>
      <LinkRow
        icon="translate"
        title={t("settings.language")}
        value={LANGUAGES[language].name}
        href="/settings/language"
      />
      <LinkRow
        icon="cash-multiple"
        title={t("settings.currency")}
        value={formatCurrency(currency)}
        href="/settings/currency"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ theme: { paddingTop: 12, paddingBottom: 4 } });
