import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/components/app/AppProviders";
import type { Services } from "@/services/services";

const routes = require.context("./app");

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
