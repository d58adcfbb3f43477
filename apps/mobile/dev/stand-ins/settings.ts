import type { Services } from "@/services/services";

export function createSettingsStandIns(services: Services, apiUrl: string): Partial<Services> {
  return {};
}
