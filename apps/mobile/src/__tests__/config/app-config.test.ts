import { spawnSync } from "node:child_process";
import path from "node:path";

import { LANGUAGE_CODES } from "@/lib/i18n/languages";

function runExpoConfig(apiUrl) {
  return spawnSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: path.join(__dirname, "../../.."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", EXPO_PUBLIC_API_URL: apiUrl },
    encoding: "utf8",
  });
}

test.each([undefined, "http://api.example.com", "https://"])(
  "a production build fails when EXPO_PUBLIC_API_URL is %s",
  (apiUrl) => {
    const { status, stderr } = runExpoConfig(apiUrl);

    expect(status).not.toBe(0);
    expect(stderr).toContain("EXPO_PUBLIC_API_URL must be an https:// URL");
  },
);

describe("the production configuration", () => {
  let config, infoPlist, manifest, gradleProperties;

  beforeAll(() => {
    config = JSON.parse(runExpoConfig("https://api.example.com").stdout);
    const { ios, android } = config._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
    gradleProperties = android.gradleProperties;
  });

  test("asks iOS only for the camera and photos", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"]);
  });

  test("asks Android only for the camera, network and vibration", () => {
    const names = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(names.sort()).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
  });

  test("has a different camera prompt for each language", () => {
    const prompts = LANGUAGE_CODES.map((code) => config.locales[code].ios.NSCameraUsageDescription);

    expect(new Set(prompts).size).toBe(LANGUAGE_CODES.length);
  });

  test("refuses cleartext HTTP", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("uses our Android backup rules", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("raises AsyncStorage's size on Android", () => {
    expect(gradleProperties).toContainEqual(
      expect.objectContaining({ key: "AsyncStorage_db_size_in_MB", value: "100" }),
    );
  });

  test("leaves the layout direction to the app", () => {
    expect(infoPlist).not.toHaveProperty("ExpoLocalization_supportsRTL");
  });
});
