import Mustache from "mustache";

import { joinFacts } from "@/lib/collection/bottle-name";
import type { CollectionTotal } from "@/lib/collection/collection-total";
import { describeCounts } from "@/lib/collection/describe-counts";
import type { Localizer } from "@/lib/i18n/localizer";
import { WINDOW_MONTHS } from "@/lib/valuation/value-estimate";

import type { ExportRow } from "./export-rows";
import { REPORT_TEMPLATE } from "./report-template";

type Report = {
  rows: ExportRow[];
  summary: Omit<CollectionTotal, "lines">;
  /** Base64 JPEGs by bottle id. */
  thumbnails: ReadonlyMap<string, string>;
  createdAt: Date;
};

const NO_AMOUNT = "—";

function describeBasis({ kind, snapshot }: ExportRow, { t }: Localizer): string {
  if (kind === "auction") return t("report.auction", { count: snapshot!.salesCount });
  return t(kind === "retail" ? "report.retail" : "report.unpriced");
}

function createRowView(row: ExportRow, thumbnail: string | undefined, localizer: Localizer) {
  const { t, formatDate, formatMoney, formatPercent } = localizer;
  const { bottle, snapshot, typical, low, high, lineTotal } = row;
  return {
    thumbnail: thumbnail && `data:image/jpeg;base64,${thumbnail}`,
    name: row.name,
    bottling: joinFacts([
      row.bottling,
      bottle.region,
      bottle.abv !== null && formatPercent(bottle.abv / 100, 1),
    ]),
    notes: bottle.notes,
    age: bottle.ageYears ?? t("identity.noAge"),
    basis: describeBasis(row, localizer),
    sources: typical && snapshot?.sourceNames.join(", "),
    valued: snapshot && t("report.valued", { date: formatDate(snapshot.takenAt) }),
    typical: typical ? formatMoney(typical, "always") : NO_AMOUNT,
    low: low && t("report.low", { price: formatMoney(low, "always") }),
    high: high && t("report.high", { price: formatMoney(high, "always") }),
    quantity: bottle.quantity,
    lineTotal: lineTotal ? formatMoney(lineTotal, "always") : NO_AMOUNT,
  };
}

/** Returns the self-contained HTML document that is printed to PDF. */
export function createReportHtml(report: Report, localizer: Localizer): string {
  const { t, formatDate, formatMoney } = localizer;
  const { total } = report.summary;
  return Mustache.render(REPORT_TEMPLATE, {
    language: localizer.language,
    direction: localizer.isRtl ? "rtl" : "ltr",
    title: t("report.title"),
    created: t("report.created", { date: formatDate(report.createdAt) }),
    currency: t("report.currency", { currency: total.currency }),
    total: formatMoney(total, "always"),
    counts: describeCounts(report.summary, t),
    headings: {
      total: t("collection.totalWorth"),
      bottle: t("report.bottle"),
      age: t("report.age"),
      basis: t("report.basis"),
      typical: t("report.typical"),
      quantity: t("report.quantity"),
      lineTotal: t("report.lineTotal"),
    },
    rows: report.rows.map((row) =>
      createRowView(row, report.thumbnails.get(row.bottle.id), localizer),
    ),
    footnotes: [
      t("report.method", { months: WINDOW_MONTHS }),
      t("report.replacementCost"),
      t("common.disclaimer"),
    ],
  });
}
