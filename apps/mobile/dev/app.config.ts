import "tsx/cjs";

import { createAppConfig } from "../config/create-app-config";

export default createAppConfig({
  name: "Dramworth Dev",
  slug: "dramworth-dev",
  applicationId: "app.dramworth.dev",
  assetDirectory: "../assets",
  platforms: ["ios", "android", "web"],
  allowsLocalHttp: true,
});
