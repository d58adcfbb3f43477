import type { Match } from "@/lib/api/types";
import type { BottleIdentity } from "@/lib/collection/bottle";

const MAX_ALTERNATIVE_COUNT = 4;

function isSameMatch(left: Match, right: Match): boolean {
  return left === right || (left.catalogId !== null && left.catalogId === right.catalogId);
}

/** Compares everything that names a bottling, except its era or batch. */
export function hasSameDescription(left: BottleIdentity, right: BottleIdentity): boolean {
  const fields = [
    "distillery",
    "expression",
    "ageYears",
    "vintage",
    "bottler",
    "volumeMl",
  ] as const;
  return fields.every((field) => left[field] === right[field]);
}

function differsOnlyByBottling(left: Match, right: Match): boolean {
  return left.bottling !== right.bottling && hasSameDescription(left, right);
}

/** Returns the other matches of the scan, best first. */
export function selectAlternatives(matches: Match[], selectedMatch: Match): Match[] {
  return matches
    .filter((match) => !isSameMatch(match, selectedMatch))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/**
 * Returns `selectedMatch` and the matches that differ from it only by era or batch, in an order
 * that does not depend on the selection. Returns [] when there is nothing to choose between.
 */
export function selectBottlingOptions(matches: Match[], selectedMatch: Match): Match[] {
  const candidates = matches.map((match) =>
    isSameMatch(match, selectedMatch) ? selectedMatch : match,
  );
  if (!candidates.includes(selectedMatch)) candidates.unshift(selectedMatch);
  const options = candidates.filter(
    (match) => match === selectedMatch || differsOnlyByBottling(match, selectedMatch),
  );
  return options.length > 1 ? options : [];
}
