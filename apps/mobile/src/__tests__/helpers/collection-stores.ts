import { createStores, loadStores } from "@/stores/create-stores";

import { createCollectionServices } from "./collection-fixtures";
import { createTestServices } from "./test-services";

/** Loads the stores as a launch does. Passing the returned `services` again simulates a restart. */
export async function launchStores(records = [], overrides = {}) {
  const services = createTestServices({ ...createCollectionServices(records), ...overrides });
  const stores = createStores(services);
  await loadStores(stores);
  return { ...stores, services };
}
