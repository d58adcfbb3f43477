import { searchRecords } from "@/lib/collection/collection-search";
import { createCollectionSorter } from "@/lib/collection/collection-sort";
import { computeCollectionTotal } from "@/lib/collection/collection-total";

import { createRecord, EXCHANGE_RATES, UNPRICED } from "../../helpers/collection-fixtures";

function getSortedIds(records, order, sortLines = createCollectionSorter("en")) {
  const { lines } = computeCollectionTotal(records, "GBP", EXCHANGE_RATES.unitsPerEuro);
  return sortLines(lines, order).map(({ bottle }) => bottle.id);
}

function createNamedRecord(distillery) {
  return createRecord({ id: distillery, distillery });
}

describe("sorting", () => {
  test("by value compares converted prices and puts unpriced bottles last", () => {
    const records = [
      createRecord({ id: "unpriced" }, UNPRICED),
      createRecord({ id: "yen" }, { typical: 16000, currency: "JPY" }),
      createRecord({ id: "pounds" }, { typical: 9000 }),
    ];

    expect(getSortedIds(records, "value")).toEqual(["pounds", "yen", "unpriced"]);
  });

  test.each([
    ["de", ["Ödsmål", "Zuidam"]],
    ["sv", ["Zuidam", "Ödsmål"]],
  ])("by name follows the locale %s", (locale, expected) => {
    const records = ["Zuidam", "Ödsmål"].map(createNamedRecord);

    expect(getSortedIds(records, "name", createCollectionSorter(locale))).toEqual(expected);
  });

  test("by name compares ages as numbers", () => {
    const records = ["Lagavulin 16", "Lagavulin 8"].map(createNamedRecord);

    expect(getSortedIds(records, "name")).toEqual(["Lagavulin 8", "Lagavulin 16"]);
  });

  test("by name ranks a name added after the first sort", () => {
    const sortLines = createCollectionSorter("en");
    const records = ["Talisker", "Ardbeg", "Oban"].map(createNamedRecord);
    getSortedIds(records.slice(0, 2), "name", sortLines);

    expect(getSortedIds(records, "name", sortLines)).toEqual(["Ardbeg", "Oban", "Talisker"]);
  });
});

describe("searching", () => {
  test.each([
    ["hvens", { distillery: "Hvéns" }],
    ["BRÛLÉE", { notes: "Creme brulee finish" }],
    ["braunstein koge", { distillery: "Braunstein", region: "Køge" }],
    ["maker’s", { distillery: "Maker's Mark" }],
    ["15 spring", {}],
    ["١٥", {}],
    ["山崎", { distillery: "山崎" }],
    ["  ", {}],
  ])("%j finds %j", (query, overrides) => {
    expect(searchRecords([createRecord(overrides)], query)).toHaveLength(1);
  });

  test.each(["springbank 18", "null", ".*"])("%j finds nothing", (query) => {
    expect(searchRecords([createRecord()], query)).toEqual([]);
  });
});
