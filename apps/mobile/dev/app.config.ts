import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Dramworth Dev",
  slug: "dramworth-dev",
  scheme: "dramworth-dev",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
};

export default config;
