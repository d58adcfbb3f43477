import { renderRouter, screen } from "expo-router/testing-library";

import { AppProviders } from "@/components/app/AppProviders";

import { createTestServices } from "./test-services";

/**
 * Renders the real routes with fake services and fake timers, and waits for the first screen.
 * Passing the returned `services` to a second call simulates a restart.
 */
export async function renderApp({ url = "/", services: overrides = {} } = {}) {
  const services = createTestServices(overrides);
  const view = renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await screen.findAllByRole("heading");
  return { ...view, services };
}
