import { z } from "zod";
import { createStore } from "zustand";

import { SORT_ORDERS } from "@/lib/collection/collection-sort";
import { getDefaultLanguage, LANGUAGE_CODES } from "@/lib/i18n/languages";
import { DISPLAY_CURRENCIES, getDefaultCurrency } from "@/lib/money/currencies";
import { parseStoredValue } from "@/lib/storage/stored-value";
import type { Services } from "@/services/services";

const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  language: z.enum(LANGUAGE_CODES),
  currency: z.enum(DISPLAY_CURRENCIES),
  adConsent: z.boolean().nullable(),
  collectionSort: z.enum(SORT_ORDERS),
});

export type Settings = z.infer<typeof settingsSchema>;
type SettingName = keyof Settings;

type SettingsState = Settings & {
  load: () => Promise<void>;
  /** Rejects, and keeps the current value, when the write fails. */
  saveSetting: <Name extends SettingName>(name: Name, value: Settings[Name]) => Promise<void>;
};

// Each setting has its own key, so saving one cannot overwrite another that failed to load.
function getSettingKey(name: SettingName): string {
  return `dramworth:v1:setting:${name}`;
}

export function createSettingsStore({
  storage,
  deviceLocales,
}: Pick<Services, "storage" | "deviceLocales">) {
  return createStore<SettingsState>((set) => {
    async function loadSetting(name: SettingName): Promise<void> {
      const text = await storage.getItem(getSettingKey(name));
      const stored = parseStoredValue<unknown>(text, settingsSchema.shape[name]);
      if (stored.status === "valid") set({ [name]: stored.value });
    }

    return {
      theme: "system",
      language: getDefaultLanguage(deviceLocales),
      currency: getDefaultCurrency(deviceLocales[0]?.currencyCode),
      adConsent: null,
      collectionSort: "dateAdded",
      load: async () => {
        await Promise.allSettled(settingsSchema.keyof().options.map(loadSetting));
      },
      saveSetting: async (name, value) => {
        await storage.setItem(getSettingKey(name), JSON.stringify(value));
        set({ [name]: value });
      },
    };
  });
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
