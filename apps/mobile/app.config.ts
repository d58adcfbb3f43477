import "tsx/cjs";

import { z } from "zod";

import { createAppConfig } from "./config/create-app-config";
import { withHttpsOnly } from "./plugins/with-https-only";

// The bundler inlines this variable, so a wrong value cannot be corrected after the build.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!z.url({ protocol: /^https$/ }).safeParse(apiUrl).success) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${JSON.stringify(apiUrl)}`);
}

export default withHttpsOnly(
  createAppConfig({
    name: "Dramworth",
    slug: "dramworth",
    applicationId: "app.dramworth",
    assetDirectory: "./assets",
    platforms: ["ios", "android"],
    allowsLocalHttp: false,
  }),
);
