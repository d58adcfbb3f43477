import { ApiError } from "@/lib/api/api-error";
import type { Match } from "@/lib/api/types";
import { waitForDelay } from "@/lib/async/delay";
import type { IdentifyClient } from "@/services/identify-client";

const SLOW_RESPONSE_MS = 15_000;

export function createMatch(overrides: Partial<Match> = {}): Match {
  return {
    distillery: "Springbank",
    expression: "15 Year Old",
    ageYears: 15,
    bottling: null,
    region: "Campbeltown",
    cask: "Sherry",
    abv: 46,
    bottler: null,
    vintage: null,
    volumeMl: 700,
    catalogId: "springbank-15",
    confidence: 0.94,
    matchedDetails: ["SPRINGBANK", "AGED 15 YEARS", "46% vol"],
    ...overrides,
  };
}

function createAgedMatch(ageYears: number, confidence: number): Match {
  return createMatch({
    expression: `${ageYears} Year Old`,
    ageYears,
    cask: null,
    catalogId: `springbank-${ageYears}`,
    confidence,
    matchedDetails: ["SPRINGBANK"],
  });
}

function createEraMatch(bottling: string, confidence: number): Match {
  return createMatch({ bottling, cask: null, catalogId: `springbank-15-${bottling}`, confidence });
}

/** Answers every photo and every query with `matches`. */
export function createFakeIdentifyClient(matches: Match[], delayMs = 0): IdentifyClient {
  async function getMatches(_input: string, signal?: AbortSignal): Promise<Match[]> {
    if (delayMs > 0) await waitForDelay(delayMs, signal);
    return matches;
  }
  return { identifyPhoto: getMatches, searchByName: getMatches };
}

export function createFailingIdentifyClient(error: ApiError): IdentifyClient {
  const rejectRequest = () => Promise.reject(error);
  return { identifyPhoto: rejectRequest, searchByName: rejectRequest };
}

export const FAKE_IDENTIFY_CLIENTS = {
  high: createFakeIdentifyClient([
    createMatch(),
    createAgedMatch(18, 0.04),
    createAgedMatch(10, 0.01),
  ]),
  medium: createFakeIdentifyClient([createMatch({ confidence: 0.62 }), createAgedMatch(18, 0.27)]),
  low: createFakeIdentifyClient([
    createMatch({ confidence: 0.34, matchedDetails: ["SPRINGBANK"] }),
    createAgedMatch(10, 0.28),
    createAgedMatch(18, 0.17),
    createAgedMatch(21, 0.08),
    createAgedMatch(25, 0.003),
  ]),
  "several eras": createFakeIdentifyClient([
    createMatch({ confidence: 0.81 }),
    createEraMatch("1990s", 0.12),
    createEraMatch("1980s", 0.04),
    createAgedMatch(18, 0.01),
  ]),
  "not in catalog": createFakeIdentifyClient([
    { ...createAgedMatch(19, 0.83), bottler: "Douglas Laing", vintage: 1996, catalogId: null },
    createAgedMatch(18, 0.09),
  ]),
  "no match": createFakeIdentifyClient([]),
  slow: createFakeIdentifyClient([createMatch()], SLOW_RESPONSE_MS),
  failure: createFailingIdentifyClient(new ApiError("network")),
  timeout: createFailingIdentifyClient(new ApiError("timeout")),
  "rate limited": createFailingIdentifyClient(new ApiError("rate-limited", 30)),
  "photo rejected": createFailingIdentifyClient(new ApiError("rejected")),
};
