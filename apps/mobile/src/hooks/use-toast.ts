import { useAppStore } from "./use-stores";

export function useToast(): (message: string) => void {
  return useAppStore("toast", (state) => state.showToast);
}
