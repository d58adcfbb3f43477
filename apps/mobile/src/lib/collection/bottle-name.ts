import type { Translate } from "@/lib/i18n/localizer";

import type { BottleIdentity } from "./bottle";

/** Joins the present values of `facts` into one line: "15 years · Signatory". */
export function joinFacts(facts: (string | null | false | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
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

/** Returns the bottler and the era or batch, or "Distillery bottling" when it has neither. */
export function getBottlingLabel({ bottler, bottling }: BottleIdentity, t: Translate): string {
  return joinFacts([bottler, bottling]) || t("identity.distilleryBottling");
}

export function getBottleSubtitle(identity: BottleIdentity, t: Translate): string {
  return joinFacts([getAgeLabel(identity.ageYears, t), getBottlingLabel(identity, t)]);
}
