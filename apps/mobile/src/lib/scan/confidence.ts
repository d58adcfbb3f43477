import type { Match } from "@/lib/api/types";

const MIN_SOLE_MATCH_CONFIDENCE = 0.3;

export type ConfidenceLevel = "high" | "medium" | "low";

/** Rounds to the displayed percentage first, so that "80%" is never labelled Medium. */
export function getConfidenceLevel(confidence: number): ConfidenceLevel {
  const percentage = Math.round(confidence * 100);
  if (percentage >= 80) return "high";
  return percentage >= 50 ? "medium" : "low";
}

/** Returns null when the photo counts as not identified. */
export function selectBestMatch(matches: Match[]): Match | null {
  const [bestMatch, ...alternatives] = matches;
  if (!bestMatch) return null;
  const isUsable = bestMatch.confidence >= MIN_SOLE_MATCH_CONFIDENCE || alternatives.length > 0;
  return isUsable ? bestMatch : null;
}

/** The user has the bottle in hand, so their choice replaces the server's estimate. */
export function markAsChosen(match: Match): Match {
  return { ...match, confidence: 1 };
}
