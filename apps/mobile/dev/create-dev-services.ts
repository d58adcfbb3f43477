import { createPhoneServices } from "@/services/create-phone-services";
import type { Services } from "@/services/services";

import { createCollectionStandIns } from "./stand-ins/collection";
import { createNetworkStandIns } from "./stand-ins/network";
import { createProStandIns } from "./stand-ins/pro";
import { createScanStandIns } from "./stand-ins/scan";
import { createSettingsStandIns } from "./stand-ins/settings";

const SERVER_PORT = 8000;

/**
 * The server runs beside the bundler, so a phone reaches both at the same host. On a phone,
 * @expo/metro-runtime sets `location` to the bundler's URL; `hostUri` exists only in Expo Go.
 */
function getApiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:${SERVER_PORT}`;
}

export function createDevServices(): Services {
  const apiUrl = getApiUrl();
  const services = createPhoneServices(apiUrl);
  // Each factory receives the services as the earlier ones left them.
  const standInFactories = [
    createNetworkStandIns,
    createScanStandIns,
    createCollectionStandIns,
    createProStandIns,
    createSettingsStandIns,
  ];
  for (const createStandIns of standInFactories) {
    Object.assign(services, createStandIns({ ...services }, apiUrl));
  }
  return services;
}
