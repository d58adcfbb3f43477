import type { components } from "./schema";

export type Match = components["schemas"]["Match"];
export type IdentifyResult = components["schemas"]["IdentifyResult"];
export type Valuation = components["schemas"]["Valuation"];
export type Sale = components["schemas"]["Sale"];
export type RetailSource = components["schemas"]["RetailSource"];
export type PricePoint = components["schemas"]["PricePoint"];
export type ExchangeRates = components["schemas"]["ExchangeRates"];
