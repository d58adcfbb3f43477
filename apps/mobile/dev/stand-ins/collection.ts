import { Platform } from "react-native";

import type { Services } from "@/services/services";

import { browserPhotoStore } from "../browser/browser-photo-store";

export function createCollectionStandIns(services: Services): Partial<Services> {
  return { photoStore: Platform.OS === "web" ? browserPhotoStore : services.photoStore };
}
