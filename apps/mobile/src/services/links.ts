import { openSettings } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

export type Links = {
  openInAppBrowser: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

export const phoneLinks: Links = {
  openInAppBrowser: async (url) => {
    await openBrowserAsync(url);
  },
  openSystemSettings: openSettings,
};
