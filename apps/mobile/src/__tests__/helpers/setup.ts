/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// renderRouter installs this packaged mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () =>
  Object.assign(jest.requireActual("react-native-reanimated/mock"), {
    useReducedMotion: () => true,
  }),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// Hermes lacks these APIs, so code that calls them must also fail here.
for (const name of ["PluralRules", "DisplayNames", "ListFormat", "RelativeTimeFormat"]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
