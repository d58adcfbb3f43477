import { useEffect } from "react";

import { useAppStore } from "./use-stores";

/** Keeps TalkBack out of the screen behind a sheet, dialog or menu while `isOpen`. */
export function useRegisterModal(isOpen: boolean): void {
  const registerModal = useAppStore("modals", (state) => state.registerModal);
  useEffect(() => (isOpen ? registerModal() : undefined), [isOpen, registerModal]);
}
