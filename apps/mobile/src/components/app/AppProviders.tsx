import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type PropsWithChildren, useEffect, useState } from "react";

import { useAppFonts } from "@/hooks/use-app-fonts";
import { ServicesContext } from "@/hooks/use-services";
import { StoresContext } from "@/hooks/use-stores";
import type { Services } from "@/services/services";
import { createStores, loadStores } from "@/stores/create-stores";

import { AppearanceProvider } from "./AppearanceProvider";

void preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // A retry, or a pause while offline, would extend a request past its timeout.
  const options = { retry: false, networkMode: "always" } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

type AppProvidersProps = PropsWithChildren<{ services: Services }>;

/** Renders `children` once stored state has loaded, so no screen shows a default first. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [stores] = useState(() => createStores(services));
  const [queryClient] = useState(createQueryClient);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const areFontsLoaded = useAppFonts();

  useEffect(() => {
    const tasks = [loadStores(stores), services.temporaryFiles.deleteAll()];
    void Promise.all(tasks).then(() => setAreStoresLoaded(true));
  }, [stores, services]);

  if (!areStoresLoaded || !areFontsLoaded) return null;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <AppearanceProvider>{children}</AppearanceProvider>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
