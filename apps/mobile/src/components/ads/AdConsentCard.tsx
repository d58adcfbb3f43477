import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveSetting } from "@/hooks/use-save-setting";
import { MAX_PINNED_FONT_SCALE } from "@/lib/theme/theme";

/** Takes the banner's position until it is answered, so it never blocks a scan. */
export function AdConsentCard() {
  const { t } = useLocalizer();
  const saveSetting = useSaveSetting();

  return (
    <Card style={styles.card}>
      <ScrollView persistentScrollbar contentContainerStyle={styles.text}>
        <Text variant="strong" role="heading" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {t("ads.consentTitle")}
        </Text>
        <Text variant="caption">{t("ads.consentMessage")}</Text>
      </ScrollView>
      {/* Both answers look the same, so that neither is suggested. */}
      <View style={styles.actions}>
        <Button
          isPinned
          variant="tonal"
          label={t("ads.decline")}
          onPress={() => void saveSetting("adConsent", false)}
          style={styles.action}
        />
        <Button
          isPinned
          variant="tonal"
          label={t("ads.allow")}
          onPress={() => void saveSetting("adConsent", true)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: "45%", padding: 12 },
  text: { gap: 2 },
  actions: { flexDirection: "row", gap: 8 },
  action: { flex: 1, minHeight: 44, paddingHorizontal: 8 },
});
