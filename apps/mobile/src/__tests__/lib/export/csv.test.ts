import * as fc from "fast-check";
import { parse } from "papaparse";

import { computeCollectionTotal } from "@/lib/collection/collection-total";
import { createCsv } from "@/lib/export/csv";
import { createExportRows } from "@/lib/export/export-rows";

import { createRecord, EXCHANGE_RATES, UNPRICED } from "../../helpers/collection-fixtures";

function exportCsv(records, currency = "GBP") {
  const { unitsPerEuro } = EXCHANGE_RATES;
  const total = computeCollectionTotal(records, currency, unitsPerEuro);
  return createCsv(createExportRows(total, unitsPerEuro, "en"), currency);
}

function exportRow(record, currency) {
  return parse(exportCsv([record], currency), { header: true, delimiter: "," }).data[0];
}

test("the file starts with a byte order mark", () => {
  expect(exportCsv([createRecord()]).startsWith("\ufeffname,")).toBe(true);
});

test("prices convert to the display currency and use its exponent", () => {
  expect(exportRow(createRecord(), "JPY")).toMatchObject({
    "typical (JPY)": "44000",
    "low (JPY)": "34000",
    "high (JPY)": "58000",
  });
});

test("prices are for one bottle", () => {
  expect(exportRow(createRecord({ quantity: 3 }))).toMatchObject({
    quantity: "3",
    "typical (GBP)": "220.00",
  });
});

test.each([
  ["no price data", UNPRICED],
  ["no snapshot", null],
  ["no exchange rate", { currency: "ZAR" }],
])("a bottle with %s has blank prices and the kind none", (_name, snapshot) => {
  expect(exportRow(createRecord({}, snapshot))).toMatchObject({
    "typical (GBP)": "",
    "low (GBP)": "",
    "high (GBP)": "",
    kind: "none",
  });
});

test.each([
  [{ vintage: 1998, bottler: "Signatory" }, "Springbank 15 Year Old 1998 (Signatory)"],
  [{ vintage: 1969, expression: "1969 18 Year Old" }, "Springbank 1969 18 Year Old"],
])("the name includes the vintage once, and the bottler: %j", (bottle, expectedName) => {
  expect(exportRow(createRecord(bottle)).name).toBe(expectedName);
});

test.each([
  [{ bottling: "1990s", volumeMl: 1000 }, "1990s, 1000 ml"],
  [{ bottling: "Batch 4", volumeMl: 750 }, "Batch 4"],
  [{ volumeMl: null }, ""],
])("the bottling includes the era and a non-standard size: %j", (bottle, expectedBottling) => {
  expect(exportRow(createRecord(bottle)).bottling).toBe(expectedBottling);
});

test("the snapshot date is the local calendar day", () => {
  const takenAt = new Date(2027, 0, 4, 23, 30).toISOString();

  expect(exportRow(createRecord({}, { takenAt }))["snapshot date"]).toBe("2027-01-04");
});

test.each(["=1+1", "+44 20", "-5% fill", "@home", " =1+1", "\t=1+1", "=1+1\nsecond line"])(
  "the note %j stays text in a spreadsheet",
  (notes) => {
    expect(exportRow(createRecord({ notes })).notes).toBe(`'${notes}`);
  },
);

test("a name that looks like a formula stays text in a spreadsheet", () => {
  expect(exportRow(createRecord({ distillery: "=A1", expression: "" })).name).toBe("'=A1");
});

test("commas, quotes, line breaks and any script survive", () => {
  const unit = fc.constantFrom(",", '"', "\n", "\r\n", ";", " ", "a", "山", "ع", "🥃");
  fc.assert(
    fc.property(fc.string({ unit }), (notes) => {
      expect(exportRow(createRecord({ notes })).notes).toBe(notes);
    }),
    { seed: 1 },
  );
});

test("rows are ordered by name, with ages in numeric order", () => {
  const records = ["21", "8", "12"].map((expression) => createRecord({ expression }));

  const names = parse(exportCsv(records), { header: true }).data.map((row) => row.name);

  expect(names).toEqual(["Springbank 8", "Springbank 12", "Springbank 21"]);
});
