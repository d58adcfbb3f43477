import { createMemoryStorage } from "@dev/fakes/memory-storage";

import { createSettingsStore } from "@/stores/settings-store";

function createLocale(languageCode, currencyCode = null) {
  return { languageCode, regionCode: null, currencyCode };
}

async function loadStore({
  storage = createMemoryStorage(),
  deviceLocales = [createLocale("en")],
}) {
  const store = createSettingsStore({ storage, deviceLocales });
  await store.getState().load();
  return store;
}

test.each([
  [["ja"], "ja"],
  [["zh"], "zh-Hans"],
  [["iw"], "he"],
  [["sv", "de"], "de"],
  [["sv"], "en"],
  [[], "en"],
])("device languages %j select %s", async (languageCodes, expected) => {
  const store = await loadStore({ deviceLocales: languageCodes.map((code) => createLocale(code)) });

  expect(store.getState().language).toBe(expected);
});

test.each([
  ["JPY", "JPY"],
  ["AED", "USD"],
  [null, "USD"],
])("device currency %s selects %s", async (currencyCode, expected) => {
  const store = await loadStore({ deviceLocales: [createLocale("en", currencyCode)] });

  expect(store.getState().currency).toBe(expected);
});

test("a saved setting survives a restart and outranks the device", async () => {
  const storage = createMemoryStorage();
  await (await loadStore({ storage })).getState().saveSetting("language", "ko");

  expect((await loadStore({ storage })).getState().language).toBe("ko");
});

test("an invalid stored setting does not affect the others", async () => {
  const storage = createMemoryStorage({
    "dramworth:v1:setting:theme": '"sepia"',
    "dramworth:v1:setting:currency": '"EUR"',
  });

  expect((await loadStore({ storage })).getState()).toMatchObject({
    theme: "system",
    currency: "EUR",
  });
});

test("a failed read writes nothing", async () => {
  const storage = { getItem: () => Promise.reject(new Error("I/O")), setItem: jest.fn() };

  await loadStore({ storage });

  expect(storage.setItem).not.toHaveBeenCalled();
});

test("a failed write rejects and keeps the current value", async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error("Disk full")),
  };
  const store = await loadStore({ storage });

  await expect(store.getState().saveSetting("theme", "dark")).rejects.toThrow("Disk full");

  expect(store.getState().theme).toBe("system");
});
