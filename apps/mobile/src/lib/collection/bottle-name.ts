import type { Localizer, Translate } from "@/lib/i18n/localizer";

import type { BottleIdentity } from "./bottle";

const STANDARD_VOLUMES_ML = [700, 750];
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u06ff]/;

/** Joins the present values of `facts` into one line: "15 years · Signatory". */
export function joinFacts(facts: (string | null | false | undefined)[]): string {
  const texts = facts.filter((fact): fact is string => Boolean(fact));
  if (texts.length < 2 || !RIGHT_TO_LEFT_LETTER.test(texts.join(""))) return texts.join(" · ");
  // U+200F keeps the line right-to-left when it starts with a Latin name, and the isolates
  // (U+2068, U+2069) stop that name from capturing the digits of the next fact.
  return `\u200f${texts.map((text) => `\u2068${text}\u2069`).join(" · ")}`;
}

/** Returns null for a standard or unknown size, which a name or subtitle does not mention. */
export function getNonStandardVolume({ volumeMl }: BottleIdentity): number | null {
  return volumeMl === null || STANDARD_VOLUMES_ML.includes(volumeMl) ? null : volumeMl;
}

export function getSizeLabel(
  identity: BottleIdentity,
  { t, formatNumber }: Localizer,
): string | null {
  const volume = getNonStandardVolume(identity);
  return volume === null ? null : t("bottleDetails.volume", { volume: formatNumber(volume) });
}

export function getBottleName({
  distillery,
  expression,
}: Pick<BottleIdentity, "distillery" | "expression">): string {
  return `${distillery} ${expression}`.trim();
}

export function getAgeLabel(ageYears: number | null, t: Translate): string {
  return ageYears === null ? t("identity.noAge") : t("identity.age", { count: ageYears });
}

export function getBottleSubtitle(identity: BottleIdentity, localizer: Localizer): string {
  const { t } = localizer;
  const { ageYears, bottler, bottling } = identity;
  return joinFacts([
    getAgeLabel(ageYears, t),
    bottler,
    bottling,
    !bottler && !bottling && t("identity.distilleryBottling"),
    getSizeLabel(identity, localizer),
  ]);
}
