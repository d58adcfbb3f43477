import { useState } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useCollectionTotal } from "@/hooks/use-collection";
import { type ExportFormat, useExport } from "@/hooks/use-export";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

import { FormatPicker } from "./FormatPicker";

type ExportSheetProps = { onClose: () => void };

export function ExportSheet({ onClose }: ExportSheetProps) {
  const { t, formatCurrency } = useLocalizer();
  const { total, bottleCount } = useCollectionTotal();
  const currency = formatCurrency(total.currency);
  return (
    <Sheet
      title={t("export.title")}
      subtitle={t("export.summary", { count: bottleCount, currency })}
      onClose={onClose}
    >
      <ExportForm isEmpty={bottleCount === 0} />
    </Sheet>
  );
}

function ExportForm({ isEmpty }: { isEmpty: boolean }) {
  const { t, formatPercent } = useLocalizer();
  const isLoaded = useAppStore("collection", (state) => state.status === "loaded");
  const unreadableCount = useAppStore("collection", (state) => state.unreadableCount);
  const [format, setFormat] = useState<ExportFormat>("csv");
  const { exportCollection, isExporting, hasFailed, progress } = useExport();
  const pendingLabel =
    progress > 0
      ? t("export.progress", { percent: formatPercent(progress) })
      : t("export.creating");

  return (
    <>
      <FormatPicker value={format} isDisabled={isExporting} onChange={setFormat} />
      {!isLoaded && <Notice icon="alert-outline" message={t("collection.loadFailed.message")} />}
      {unreadableCount > 0 && (
        <Notice icon="alert-outline" message={t("export.unreadable", { count: unreadableCount })} />
      )}
      {isLoaded && isEmpty && unreadableCount === 0 && (
        <Notice icon="information-outline" tone="neutral" message={t("export.empty")} />
      )}
      {hasFailed && (
        <Notice icon="alert-circle-outline" tone="error" message={t("export.failed")} />
      )}
      <Button
        label={isExporting ? pendingLabel : t("export.create")}
        icon="export-variant"
        isLoading={isExporting}
        isDisabled={isEmpty || !isLoaded}
        onPress={() => exportCollection(format)}
      />
    </>
  );
}
