import { createStore } from "zustand";

type ToastState = {
  message: string | null;
  showToast: (message: string) => void;
  dismissToast: () => void;
};

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    message: null,
    showToast: (message) => set({ message }),
    dismissToast: () => set({ message: null }),
  }));
}
