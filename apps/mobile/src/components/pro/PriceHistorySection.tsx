import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenPaywall } from "@/hooks/use-open-paywall";

type PriceHistorySectionProps = { catalogId: string | null };

export function PriceHistorySection(_props: PriceHistorySectionProps) {
  const { t } = useLocalizer();
  const openPaywall = useOpenPaywall();
  return (
    <Section title={t("priceHistory.title")}>
      <Card hasRows>
        <ListRow
          title={t("priceHistory.teaser")}
          subtitle={t("pro.included")}
          leading={<IconCircle name="lock-outline" />}
          onPress={() => openPaywall("price-history")}
        />
      </Card>
    </Section>
  );
}
