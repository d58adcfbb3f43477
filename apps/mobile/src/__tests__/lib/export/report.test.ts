import { computeCollectionTotal } from "@/lib/collection/collection-total";
import { createExportRows } from "@/lib/export/export-rows";
import { createReportHtml } from "@/lib/export/report";
import { createLocalizer } from "@/lib/i18n/localizer";

import { createRecord, UNPRICED } from "../../helpers/collection-fixtures";

function exportHtml(records, { thumbnails = new Map(), language = "en" } = {}) {
  const summary = computeCollectionTotal(records, "GBP", {});
  const rows = createExportRows(summary, {}, language);
  const report = { rows, summary, thumbnails, createdAt: new Date(2027, 0, 10) };
  return createReportHtml(report, createLocalizer(language, `${language}-GB`));
}

test("the header has the date, the total and the unpriced count", () => {
  const html = exportHtml([createRecord({ quantity: 2 }), createRecord({ quantity: 3 }, UNPRICED)]);

  const header = html.slice(html.indexOf("<header>"), html.indexOf("</header>"));
  expect(header).toContain("Created on 10 Jan 2027");
  expect(header).toContain("£440.00");
  expect(header).toContain("5 bottles · 3 unpriced");
});

test.each([
  "Springbank 15 Year Old",
  "1990s",
  "£220.00",
  "Low £170.00",
  "High £290.00",
  "£660.00",
  "Auction, 12 sales",
  "Sample data",
  "Valued 4 Jan 2027",
  "In the cellar",
])("a bottle's row contains %j", (expectedText) => {
  const html = exportHtml([
    createRecord({ quantity: 3, bottling: "1990s", notes: "In the cellar" }),
  ]);

  expect(html.slice(html.indexOf("<tbody>"), html.indexOf('<tr class="sum">'))).toContain(
    expectedText,
  );
});

test("a retail price is not presented as an auction price", () => {
  const html = exportHtml([
    createRecord({}, { kind: "retail", low: null, high: null, salesCount: 0 }),
  ]);

  expect(html).toContain("Retail price");
  expect(html).not.toContain("Auction,");
});

test("the disclaimer says that hammer prices are not replacement cost", () => {
  const html = exportHtml([createRecord()]);

  expect(html).toContain("Hammer prices are not replacement cost");
  expect(html).toContain("Guidance only.");
});

test("a thumbnail is inlined", () => {
  const html = exportHtml([createRecord()], { thumbnails: new Map([["bottle-1", "/9j/4A=="]]) });

  expect(html).toContain('src="data:image/jpeg;base64,/9j/4A=="');
});

test.each(["distillery", "expression", "bottler", "bottling", "region", "notes"])(
  "markup in a bottle's %s stays text",
  (field) => {
    const html = exportHtml([createRecord({ [field]: "<u>&{{total}}" })]);

    expect(html).toContain("&lt;u&gt;&amp;{{total}}");
    expect(html).not.toContain("<u>");
  },
);

test("markup in a source name stays text", () => {
  expect(exportHtml([createRecord({}, { sourceNames: ["<u>"] })])).not.toContain("<u>");
});

test("an Arabic report runs right to left", () => {
  expect(exportHtml([createRecord()], { language: "ar" })).toContain('<html lang="ar" dir="rtl">');
});
