import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ValueCard } from "@/components/valuation/ValueCard";
import { useLocalizer } from "@/hooks/use-localizer";
import { useIsRefreshingBottle, useRefreshBottle } from "@/hooks/use-refresh-bottle";
import { useAppStore } from "@/hooks/use-stores";
import { useToast } from "@/hooks/use-toast";
import { ApiError } from "@/lib/api/api-error";
import { describeRequestError } from "@/lib/api/describe-request-error";
import type { BottleRecord } from "@/lib/collection/bottle";
import type { Translate } from "@/lib/i18n/localizer";

function describeRefreshError(error: Error, t: Translate): string {
  if (!(error instanceof ApiError)) return t("common.saveFailed");
  if (error.kind === "not-found") return t("bottleDetail.refreshNotFound");
  return t("bottleDetail.refreshFailed", { reason: describeRequestError(error, t) });
}

type SnapshotCardProps = { record: BottleRecord; onFindMatch: () => void };

/** The latest snapshot, with the action that gets a newer one. */
export function SnapshotCard({ record: { bottle, snapshot }, onFindMatch }: SnapshotCardProps) {
  const { t } = useLocalizer();
  const showToast = useToast();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const refresh = useRefreshBottle();
  const isRefreshing = useIsRefreshingBottle(bottle.id);
  const { catalogId } = bottle;

  const action =
    catalogId === null ? (
      <Button
        variant="tonal"
        icon="magnify"
        label={t("bottleDetail.findMatch")}
        isDisabled={!isOnline}
        onPress={onFindMatch}
      />
    ) : (
      <Button
        variant="tonal"
        icon="refresh"
        label={t("bottleDetail.refresh")}
        isDisabled={!isOnline}
        isLoading={isRefreshing}
        onPress={() =>
          refresh.mutate(
            { bottleId: bottle.id, catalogId },
            { onSuccess: () => showToast(t("bottleDetail.refreshed")) },
          )
        }
      />
    );

  return (
    <>
      {!isOnline && <Notice icon="cloud-off-outline" message={t("bottleDetail.offline")} />}
      {isOnline && refresh.isError && refresh.variables.catalogId === catalogId && (
        <Notice icon="alert-outline" message={describeRefreshError(refresh.error, t)} />
      )}
      <ValueCard
        estimate={snapshot}
        catalogId={catalogId}
        showsDate
        action={<View style={styles.action}>{action}</View>}
      />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: "100%", marginVertical: 6 } });
