import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { ValueCard } from "@/components/valuation/ValueCard";
import { ValueCardFrame } from "@/components/valuation/ValueCardFrame";
import { ValueCardSkeleton } from "@/components/valuation/ValueCardSkeleton";
import { useLocalizer } from "@/hooks/use-localizer";
import type { ValueEstimateState } from "@/hooks/use-value-estimate";
import { describeRequestError } from "@/lib/api/describe-request-error";

type ResultValueCardProps = { price: ValueEstimateState; catalogId: string | null };

export function ResultValueCard({ price, catalogId }: ResultValueCardProps) {
  const { t } = useLocalizer();
  if (price.status === "loading") return <ValueCardSkeleton />;
  if (price.status === "loaded")
    return <ValueCard estimate={price.estimate} catalogId={catalogId} />;
  return (
    <ValueCardFrame>
      <Text variant="overline">{t("valueCard.title")}</Text>
      {price.status === "failed" ? (
        <>
          <Text role="alert">{describeRequestError(price.error, t)}</Text>
          <Button
            variant="tonal"
            icon="refresh"
            label={t("valueCard.unavailable")}
            onPress={price.retry}
          />
        </>
      ) : (
        <Notice icon="wifi-off" message={t("valueCard.offline")} />
      )}
    </ValueCardFrame>
  );
}
