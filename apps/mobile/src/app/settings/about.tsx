import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { AppIdentityCard } from "@/components/settings/AppIdentityCard";
import { AttributionList } from "@/components/settings/AttributionList";
import { Footnote } from "@/components/settings/Footnote";
import { useLocalizer } from "@/hooks/use-localizer";
import { DATA_ATTRIBUTIONS, SOFTWARE_ATTRIBUTIONS } from "@/lib/about/attributions";

export default function AboutScreen() {
  const { t } = useLocalizer();
  return (
    <Screen title={t("about.title")}>
      <ScrollContent>
        <AppIdentityCard />
        <Section title={t("about.data")}>
          <AttributionList attributions={DATA_ATTRIBUTIONS} />
          <Footnote text={t("about.auctionNote")} />
        </Section>
        <Section title={t("about.software")}>
          <AttributionList attributions={SOFTWARE_ATTRIBUTIONS} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
