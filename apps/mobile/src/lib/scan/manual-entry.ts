import { z } from "zod";

import type { BottleIdentity, BottleMatch } from "@/lib/collection/bottle";
import { normalizeDigits } from "@/lib/money/decimal-text";

export const MAX_NAME_LENGTH = 80;
const MIN_VINTAGE = 1800;
const MIN_VOLUME_ML = 10;
const MAX_VOLUME_ML = 20_000;

/** A blank field is null. `pattern` excludes what Number would also accept, such as "1e1". */
function createNumberSchema(pattern: RegExp, numberSchema: z.ZodNumber) {
  return z
    .string()
    .transform((text) => normalizeDigits(text).replace(",", ".").replace(/\s*%$/, ""))
    .refine((text) => text === "" || pattern.test(text))
    .transform((text) => (text === "" ? null : Number(text)))
    .pipe(numberSchema.nullable());
}

const nameSchema = z.string().trim().max(MAX_NAME_LENGTH);

const manualEntrySchema = z.object({
  distillery: nameSchema.min(1),
  expression: nameSchema,
  age: createNumberSchema(/^\d+$/, z.number().min(1).max(100)),
  abv: createNumberSchema(/^\d+(\.\d{1,2})?$/, z.number().min(20).max(95)),
  vintage: createNumberSchema(
    /^\d{4}$/,
    z
      .number()
      .min(MIN_VINTAGE)
      .refine((year) => year <= new Date().getFullYear()),
  ),
  bottler: nameSchema,
  bottling: nameSchema,
  cask: nameSchema,
  region: nameSchema,
  volumeMl: createNumberSchema(/^\d+$/, z.number().min(MIN_VOLUME_ML).max(MAX_VOLUME_ML)),
});

export type ManualEntry = z.input<typeof manualEntrySchema>;
export type ManualEntryField = keyof ManualEntry;

export const EMPTY_MANUAL_ENTRY: ManualEntry = {
  distillery: "",
  expression: "",
  age: "",
  abv: "",
  vintage: "",
  bottler: "",
  bottling: "",
  cask: "",
  region: "",
  volumeMl: "",
};

/** Names the bottle as the catalog does: "1998 18 Year Old Sherry Oak". */
function formatExpression(name: string, age: number | null, vintage: number | null): string {
  const typedNumbers = name.match(/\d+/g)?.map(Number) ?? [];
  const isMissing = (value: number | null) => value !== null && !typedNumbers.includes(value);
  return [isMissing(vintage) && vintage, isMissing(age) && `${age} Year Old`, name]
    .filter(Boolean)
    .join(" ");
}

/** Fills the form from `identity`. The name omits what `formatExpression` adds back. */
export function createManualEntry(identity: BottleIdentity): ManualEntry {
  const { distillery, expression, ageYears, abv, vintage } = identity;
  const prefix = formatExpression("", ageYears, vintage);
  return {
    distillery,
    expression: expression.startsWith(prefix) ? expression.slice(prefix.length).trim() : expression,
    age: String(ageYears ?? ""),
    abv: String(abv ?? ""),
    vintage: String(vintage ?? ""),
    bottler: identity.bottler ?? "",
    bottling: identity.bottling ?? "",
    cask: identity.cask ?? "",
    region: identity.region ?? "",
    volumeMl: String(identity.volumeMl ?? ""),
  };
}

/** `match` is null exactly when `invalidFields` is not empty. */
export function parseManualEntry(entry: ManualEntry): {
  match: BottleMatch | null;
  invalidFields: ManualEntryField[];
} {
  const { data, error } = manualEntrySchema.safeParse(entry);
  if (error) {
    return {
      match: null,
      invalidFields: error.issues.map((issue) => issue.path[0] as ManualEntryField),
    };
  }
  const match = {
    distillery: data.distillery,
    expression: formatExpression(data.expression, data.age, data.vintage),
    ageYears: data.age,
    abv: data.abv,
    vintage: data.vintage,
    bottler: data.bottler || null,
    bottling: data.bottling || null,
    cask: data.cask || null,
    region: data.region || null,
    volumeMl: data.volumeMl,
    catalogId: null,
    confidence: 1,
  };
  return { match, invalidFields: [] };
}
