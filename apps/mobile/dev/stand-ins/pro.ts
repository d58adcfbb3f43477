import type { Services } from "@/services/services";

export function createProStandIns(services: Services, apiUrl: string): Partial<Services> {
  return {};
}
