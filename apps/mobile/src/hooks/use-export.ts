import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { formatLocalDate } from "@/lib/dates/local-date";
import { createCsv } from "@/lib/export/csv";
import { createExportRows } from "@/lib/export/export-rows";
import { createReportHtml } from "@/lib/export/report";
import type { FileType } from "@/services/document-sharing";
import { createThumbnails } from "@/services/export-thumbnails";

import { useCollectionTotal } from "./use-collection";
import { useLocalizer } from "./use-localizer";
import { useServices } from "./use-services";
import { useAppStore } from "./use-stores";

export type ExportFormat = "csv" | "pdf";

const CSV_TYPE: FileType = { mimeType: "text/csv", uti: "public.comma-separated-values-text" };

/** Unmounting cancels a PDF whose photos are still being prepared. */
export function useExport() {
  const services = useServices();
  const localizer = useLocalizer();
  const summary = useCollectionTotal();
  const unitsPerEuro = useAppStore("exchangeRates", (state) => state.unitsPerEuro);
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareCollection(format: ExportFormat): Promise<void> {
    const createdAt = new Date();
    const fileName = `dramworth-collection-${formatLocalDate(createdAt)}.${format}`;
    const rows = createExportRows(summary, unitsPerEuro, localizer.locale);
    if (format === "csv") {
      const csv = createCsv(rows, summary.total.currency);
      return services.documentSharing.shareFile(fileName, csv, CSV_TYPE);
    }

    const { signal } = (abortControllerRef.current = new AbortController());
    const bottles = rows.map((row) => row.bottle);
    const thumbnails = await createThumbnails(bottles, services, setProgress, signal);
    if (signal.aborted) return;
    const html = createReportHtml({ rows, summary, thumbnails, createdAt }, localizer);
    await services.documentSharing.sharePdf(fileName, html);
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: shareCollection,
    onSettled: () => setProgress(0),
  });
  return { exportCollection: mutate, isExporting: isPending, hasFailed: isError, progress };
}
