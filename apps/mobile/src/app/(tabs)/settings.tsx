import { View } from "react-native";

import { AdConsentRow } from "@/components/ads/AdConsentRow";
import { Card } from "@/components/Card";
import { ProStatusCard } from "@/components/pro/ProStatusCard";
import { RestorePurchaseRow } from "@/components/pro/RestorePurchaseRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Footnote } from "@/components/settings/Footnote";
import { LinkRow } from "@/components/settings/LinkRow";
import { PreferencesCard } from "@/components/settings/PreferencesCard";
import { useLocalizer } from "@/hooks/use-localizer";

export default function SettingsScreen() {
  const { t } = useLocalizer();
  return (
    <Screen isTab title={t("tabs.settings")}>
      <ScrollContent>
        <ProStatusCard />
        <Section title={t("settings.preferences")}>
          <PreferencesCard />
        </Section>
        <Section title={t("settings.yourData")}>
          <Card hasRows>
            <LinkRow icon="archive-outline" title={t("backup.title")} href="/settings/backup" />
            <LinkRow
              icon="shield-lock-outline"
              title={t("privacy.title")}
              href="/settings/privacy"
            />
            <AdConsentRow />
            <RestorePurchaseRow />
          </Card>
        </Section>
        <Card hasRows>
          <LinkRow icon="information-outline" title={t("about.title")} href="/settings/about" />
        </Card>
        <View>
          <Footnote text={t("settings.responsibleDrinking")} />
          <Footnote text={t("settings.disclaimer")} />
        </View>
      </ScrollContent>
    </Screen>
  );
}
