import { getMockContext, renderRouter, screen } from "expo-router/testing-library";

import { AppProviders } from "@/components/app/AppProviders";

import { createTestServices } from "./test-services";

const ROUTES_DIRECTORY = "./src/app";

// On a cold cache the routes take a minute to transform, which must not count against a test's timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
for (const routePath of routeContext.keys()) routeContext(routePath);

/**
 * Renders the real routes with fake services and fake timers, and waits for the first screen.
 * Passing the returned `services` to a second call simulates a restart.
 */
export async function renderApp({ url = "/", services: overrides = {} } = {}) {
  const services = createTestServices(overrides);
  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await screen.findAllByRole("heading");
  return { ...view, services };
}
