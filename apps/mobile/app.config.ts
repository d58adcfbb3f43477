import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Dramworth",
  slug: "dramworth",
  scheme: "dramworth",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android"],
  ios: { bundleIdentifier: "app.dramworth" },
  android: { package: "app.dramworth" },
  plugins: ["expo-router"],
};

export default config;
