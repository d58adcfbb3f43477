import { createFakeIdentifyClient } from "@dev/fakes/identify-clients";

import { pressButton } from "./interactions";
import { renderApp } from "./render-app";

/** Renders the app, and scans a photo from the gallery. `matches` is the server's answer. */
export async function scanFromGallery({ matches, ...services } = {}) {
  const identification = matches && { identifyClient: createFakeIdentifyClient(matches) };
  const view = await renderApp({ services: { ...identification, ...services } });
  await pressButton("Choose from gallery");
  return view;
}

export async function readStoredRecords(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith("dramworth:v1:bottle:"));
  return (await storage.multiGet(keys)).map(([, text]) => JSON.parse(text));
}
