import { unparse } from "papaparse";

import { formatLocalDate } from "@/lib/dates/local-date";
import { getCurrencyExponent } from "@/lib/money/currencies";
import { type Money, toMajorUnits } from "@/lib/money/money";

import type { ExportRow } from "./export-rows";

// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = "\ufeff";
// Papa Parse's own pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^\s*[=+\-@]/;

function formatAmount(money: Money | null): string {
  if (!money) return "";
  const { amount, currency } = money;
  return toMajorUnits({ amount: Math.round(amount), currency }).toFixed(
    getCurrencyExponent(currency),
  );
}

/** Headers, numbers and dates are the same in every language, so that other programs can read them. */
export function createCsv(rows: ExportRow[], currency: string): string {
  const priceFields = ["typical", "low", "high"].map((name) => `${name} (${currency})`);
  const fields = [
    "name",
    "age",
    "bottling",
    "quantity",
    ...priceFields,
    "kind",
    "snapshot date",
    "notes",
  ];
  const data = rows.map(({ bottle, snapshot, ...row }) => [
    row.name,
    bottle.ageYears,
    row.bottling,
    bottle.quantity,
    formatAmount(row.typical),
    formatAmount(row.low),
    formatAmount(row.high),
    row.kind,
    snapshot && formatLocalDate(new Date(snapshot.takenAt)),
    bottle.notes,
  ]);
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PREFIX });
}
