import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { KeyValueStorage } from "./key-value-storage";

export type SecureStorage = Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">;

export const phoneSecureStorage: SecureStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
