import type { IdentifyResult, Match } from "@/lib/api/types";

import { createHttpClient } from "./http-client";

const IDENTIFY_TIMEOUT_MS = 20_000;

export const MAX_QUERY_LENGTH = 200;

export type IdentifyClient = {
  identifyPhoto: (photoUri: string, signal?: AbortSignal) => Promise<Match[]>;
  searchByName: (query: string, signal?: AbortSignal) => Promise<Match[]>;
};

/** React Native's FormData streams the file at `uri`; the DOM types know only Blob. */
async function createFilePart(uri: string): Promise<Blob> {
  return { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob;
}

export function createIdentifyClient(
  apiUrl: string,
  createPhotoPart: (uri: string) => Promise<Blob> = createFilePart,
): IdentifyClient {
  const sendRequest = createHttpClient(apiUrl, IDENTIFY_TIMEOUT_MS);

  async function fetchMatches(field: string, value: Blob | string, signal?: AbortSignal) {
    const form = new FormData();
    form.append(field, value);
    const options = { method: "post", url: "/identify", data: form };
    return (await sendRequest<IdentifyResult>(options, signal)).matches;
  }

  return {
    identifyPhoto: async (photoUri, signal) =>
      fetchMatches("photo", await createPhotoPart(photoUri), signal),
    searchByName: (query, signal) => fetchMatches("query", query, signal),
  };
}
