import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The selected option of each scenario, by scenario name. It survives a reload. */
export const useScenarioSelection = create<Record<string, string>>()(
  persist(() => ({}), {
    name: "dramworth-dev:scenarios",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const scenarioOptionNames = new Map<string, string[]>();
export const devActions = new Map<string, () => unknown>();

/**
 * Lists `options` in the developer menu under `name`; the first option is the default.
 * The returned function gives the option that is selected at the time of the call.
 */
export function registerScenario<Option>(
  name: string,
  options: Record<string, Option>,
): () => Option {
  scenarioOptionNames.set(name, Object.keys(options));
  return () => options[useScenarioSelection.getState()[name] ?? ""] ?? Object.values(options)[0]!;
}

/** Adds a button to the developer menu. */
export function registerAction(label: string, runAction: () => unknown): void {
  devActions.set(label, runAction);
}
