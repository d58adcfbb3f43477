import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { LoadingState } from "@/components/LoadingState";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePriceHistory } from "@/hooks/use-price-history";
import { useAppStore } from "@/hooks/use-stores";
import {
  getHistorySeries,
  MIN_TREND_POINT_COUNT,
  type PriceHistory,
} from "@/lib/charts/price-history";
import { joinFacts } from "@/lib/collection/bottle-name";

import { ChartPlaceholder } from "./ChartPlaceholder";
import { MoneyChart } from "./MoneyChart";

const CHART_HEIGHT = 132;
const LIMITED_CHART_HEIGHT = 64;

type PriceHistoryCardProps = { catalogId: string | null };

export function PriceHistoryCard({ catalogId }: PriceHistoryCardProps) {
  const { t } = useLocalizer();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const { history, isCached, isLoading, reloadHistory } = usePriceHistory(catalogId);

  function renderContent() {
    if (history) return <HistoryChart history={history} isCached={isCached} />;
    if (catalogId === null) return <NoSales />;
    if (isLoading) return <LoadingState />;
    if (!isOnline) {
      return <ChartPlaceholder icon="cloud-off-outline" title={t("priceHistory.offline")} />;
    }
    return (
      <ChartPlaceholder icon="alert-circle-outline" title={t("priceHistory.failed")}>
        <Button variant="text" label={t("priceHistory.reload")} onPress={reloadHistory} />
      </ChartPlaceholder>
    );
  }

  return <Card>{renderContent()}</Card>;
}

function NoSales() {
  const { t } = useLocalizer();
  return <ChartPlaceholder icon="chart-line" title={t("priceHistory.empty")} />;
}

type HistoryChartProps = { history: PriceHistory; isCached: boolean };

function HistoryChart({ history, isCached }: HistoryChartProps) {
  const { t, formatDate } = useLocalizer();
  const displayCurrency = useAppStore("settings", (state) => state.currency);
  const unitsPerEuro = useAppStore("exchangeRates", (state) => state.unitsPerEuro);
  const { points, currency } = useMemo(
    () => getHistorySeries(history, displayCurrency, unitsPerEuro),
    [history, displayCurrency, unitsPerEuro],
  );

  if (points.length === 0) return <NoSales />;
  const isLimited = points.length < MIN_TREND_POINT_COUNT;
  const names = history.sourceNames.join(", ");
  const footnote = joinFacts([
    names && t("priceHistory.sources", { names }),
    isCached && t("priceHistory.cached", { date: formatDate(history.fetchedAt) }),
  ]);

  return (
    <>
      <View style={styles.header}>
        <Text variant="secondary" style={styles.caption}>
          {t("priceHistory.median")}
        </Text>
        {isLimited && <Badge tone="warning" label={t("priceHistory.limited")} />}
      </View>
      <MoneyChart
        points={points}
        currency={currency}
        precision="month"
        height={isLimited ? LIMITED_CHART_HEIGHT : CHART_HEIGHT}
      />
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
