import { createStore } from "zustand";

type ModalState = {
  /** How many sheets, dialogs and menus cover the screen. */
  openCount: number;
  /** Returns the function to call when the modal closes. */
  registerModal: () => () => void;
};

export function createModalStore() {
  return createStore<ModalState>((set) => ({
    openCount: 0,
    registerModal: () => {
      set(({ openCount }) => ({ openCount: openCount + 1 }));
      return () => set(({ openCount }) => ({ openCount: openCount - 1 }));
    },
  }));
}
