import { Asset } from "expo-asset";

export const SAMPLE_PHOTOS: Record<string, number> = {
  "Springbank 15": require("./springbank-15.jpg"),
  "Lagavulin 16": require("./lagavulin-16.jpg"),
  "Macallan 18 Sherry Oak": require("./macallan-18-sherry-oak.jpg"),
  "Yamazaki 12": require("./yamazaki-12.jpg"),
};

/** Downloads a value of SAMPLE_PHOTOS from the bundler, and returns its local URI. */
export async function loadSamplePhoto(assetModule: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return localUri ?? uri;
}
