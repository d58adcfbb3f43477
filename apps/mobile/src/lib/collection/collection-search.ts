import { normalizeDigits } from "@/lib/money/decimal-text";

import type { Bottle, BottleRecord } from "./bottle";

// Unicode does not decompose these letters into a base letter and a mark.
const BASE_LETTERS: Record<string, string> = { ø: "o", ł: "l", ı: "i", æ: "ae", œ: "oe", ß: "ss" };
// Latin accents, Hebrew points, Arabic vowel marks, and the apostrophes that keyboards vary.
const IGNORED_CHARACTERS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f'’]/g;

const searchTexts = new WeakMap<Bottle, string>();

function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize("NFKD")
    .replace(IGNORED_CHARACTERS, "")
    .replace(/[øłıæœß]/g, (letter) => BASE_LETTERS[letter]!);
}

function getSearchText(bottle: Bottle): string {
  let text = searchTexts.get(bottle);
  if (text === undefined) {
    const { distillery, expression, ageYears, vintage, bottling, bottler, region, cask } = bottle;
    const fields = [distillery, expression, ageYears, vintage, bottling, bottler, region, cask];
    text = normalizeSearchText([...fields, bottle.notes].join(" "));
    searchTexts.set(bottle, text);
  }
  return text;
}

/** Keeps the records that contain every word of `query`, ignoring case and accents. */
export function searchRecords(records: BottleRecord[], query: string): BottleRecord[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  return records.filter(({ bottle }) => {
    const text = getSearchText(bottle);
    return words.every((word) => text.includes(word));
  });
}
