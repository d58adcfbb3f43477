const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Rewrites Arabic digits, their separators and the Arabic percent sign as ASCII. */
export function toLatinDigits(text: string): string {
  return (
    text
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066a/g, "%")
      .replace(/\u066b/g, ".")
      .replace(/\u066c/g, ",")
  );
}

/** Rewrites typed Arabic and full-width digits and separators as their ASCII equivalents. */
export function normalizeDigits(text: string): string {
  return toLatinDigits(text.normalize("NFKC"))
    .replace(/\u060c/g, ",")
    .replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, "")
    .trim();
}
