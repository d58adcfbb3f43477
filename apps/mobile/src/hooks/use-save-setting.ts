import type { Settings } from "@/stores/settings-store";

import { useAwaitWrite } from "./use-await-write";
import { useAppStore } from "./use-stores";

/** The returned function resolves to whether the write succeeded, and shows a failure. */
export function useSaveSetting() {
  const saveSetting = useAppStore("settings", (state) => state.saveSetting);
  const awaitWrite = useAwaitWrite();
  return <Name extends keyof Settings>(name: Name, value: Settings[Name]) =>
    awaitWrite(saveSetting(name, value));
}
