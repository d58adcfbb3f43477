import { Card } from "@/components/Card";
import { PriceHistoryCard } from "@/components/charts/PriceHistoryCard";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useIsPro } from "@/hooks/use-is-pro";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenPaywall } from "@/hooks/use-open-paywall";

type PriceHistorySectionProps = { catalogId: string | null };

export function PriceHistorySection({ catalogId }: PriceHistorySectionProps) {
  const { t } = useLocalizer();
  const isPro = useIsPro();
  const openPaywall = useOpenPaywall();
  // Pro would unlock no chart for a bottling outside the catalog.
  if (!isPro && catalogId === null) return null;
  return (
    <Section title={t("priceHistory.title")}>
      {isPro ? (
        <PriceHistoryCard catalogId={catalogId} />
      ) : (
        <Card hasRows>
          <ListRow
            title={t("priceHistory.teaser")}
            subtitle={t("pro.included")}
            leading={<IconCircle name="lock-outline" />}
            onPress={() => openPaywall("price-history")}
          />
        </Card>
      )}
    </Section>
  );
}
