import { useLocalSearchParams } from "expo-router";

import { Screen } from "@/components/Screen";
import { RecentSales } from "@/components/valuation/RecentSales";
import { useLocalizer } from "@/hooks/use-localizer";

export default function SalesScreen() {
  const { t } = useLocalizer();
  const { catalogId = null } = useLocalSearchParams<{ catalogId?: string }>();
  return (
    <Screen title={t("sales.title")}>
      <RecentSales catalogId={catalogId} />
    </Screen>
  );
}
