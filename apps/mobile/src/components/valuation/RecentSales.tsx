import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { ScrollContent } from "@/components/ScrollContent";
import { useLocalizer } from "@/hooks/use-localizer";
import { useValueEstimate } from "@/hooks/use-value-estimate";
import { describeRequestError } from "@/lib/api/describe-request-error";

import { SalesList } from "./SalesList";

type RecentSalesProps = { catalogId: string | null };

export function RecentSales({ catalogId }: RecentSalesProps) {
  const { t } = useLocalizer();
  const price = useValueEstimate(catalogId);

  if (price.status === "loading") return <LoadingState />;
  if (price.status === "loaded" && price.estimate?.kind === "auction") {
    return <SalesList sales={price.sales} estimate={price.estimate} />;
  }
  return (
    <ScrollContent>
      {price.status === "loaded" && (
        <EmptyState icon="gavel" title={t("sales.emptyTitle")} message={t("sales.emptyMessage")} />
      )}
      {price.status === "offline" && (
        <EmptyState
          icon="wifi-off"
          title={t("sales.offlineTitle")}
          message={t("sales.offlineMessage")}
        />
      )}
      {price.status === "failed" && (
        <EmptyState
          icon="cloud-alert-outline"
          title={t("sales.failedTitle")}
          message={describeRequestError(price.error, t)}
        >
          <Button icon="refresh" label={t("common.tryAgain")} onPress={price.retry} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
