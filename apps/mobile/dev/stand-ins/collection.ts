import type { Services } from "@/services/services";

export function createCollectionStandIns(services: Services, apiUrl: string): Partial<Services> {
  return {};
}
