import type { Services } from "@/services/services";

export function createScanStandIns(services: Services, apiUrl: string): Partial<Services> {
  return {};
}
