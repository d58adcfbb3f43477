export type IdentifyClient = object;

export function createIdentifyClient(apiUrl: string): IdentifyClient {
  return {};
}
