import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

import { type Billing, unavailableBilling } from "@/services/billing";
import type { DocumentSharing } from "@/services/document-sharing";
import type { Services } from "@/services/services";
import { ENTITLEMENT_KEY } from "@/stores/entitlement-store";

import { browserDocumentSharing } from "../browser/document-sharing";
import { createFakeBilling, PRO_STORAGE_ENTRIES, rejectAsOffline } from "../fakes/billing";
import { PlaceholderBanner } from "../fakes/PlaceholderBanner";
import { registerAction, registerScenario } from "../scenarios";

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

function createBilling(): Billing {
  const sandbox = createFakeBilling();
  const getBilling = registerScenario<Billing>("store", {
    sandbox,
    "price loading": { ...sandbox, getPrice: waitForever },
    "purchase pending": { ...sandbox, buy: waitForever },
    "purchase cancelled": { ...sandbox, buy: async () => ({ purchased: false }) },
    "purchase failed": { ...sandbox, buy: rejectAsOffline },
    "restore found": { ...sandbox, restore: async () => ({ found: true }) },
    "restore not found": { ...sandbox, restore: async () => ({ found: false }) },
    "restore failed": { ...sandbox, restore: rejectAsOffline },
    unavailable: unavailableBilling,
  });
  return {
    getPrice: () => getBilling().getPrice(),
    buy: () => getBilling().buy(),
    restore: () => getBilling().restore(),
  };
}

function createDocumentSharing(deviceSharing: DocumentSharing): DocumentSharing {
  const rejectWrite = () => Promise.reject(new Error("The fake disk is full"));
  const getSharing = registerScenario<DocumentSharing>("file sharing", {
    device: deviceSharing,
    pending: { ...deviceSharing, shareFile: waitForever, sharePdf: waitForever },
    failed: { ...deviceSharing, shareFile: rejectWrite, sharePdf: rejectWrite },
  });
  return {
    ...deviceSharing,
    shareFile: (...parameters) => getSharing().shareFile(...parameters),
    sharePdf: (...parameters) => getSharing().sharePdf(...parameters),
  };
}

async function reloadAfter(write: Promise<void>): Promise<void> {
  await write;
  await reloadAppAsync();
}

export function createProStandIns(services: Services): Partial<Services> {
  const isBrowser = Platform.OS === "web";
  const secureStorage = isBrowser ? AsyncStorage : services.secureStorage;
  const hasAdProvider = registerScenario("ad provider", { placeholder: true, none: false });

  registerAction("Become Pro", () =>
    reloadAfter(secureStorage.setItem(ENTITLEMENT_KEY, PRO_STORAGE_ENTRIES[ENTITLEMENT_KEY])),
  );
  registerAction("Become free", () => reloadAfter(secureStorage.removeItem(ENTITLEMENT_KEY)));
  registerAction("Reset ad consent", () =>
    reloadAfter(services.storage.removeItem("dramworth:v1:setting:adConsent")),
  );

  return {
    adSlot: {
      get hasProvider() {
        return hasAdProvider();
      },
      Banner: PlaceholderBanner,
    },
    billing: createBilling(),
    documentSharing: createDocumentSharing(
      isBrowser ? browserDocumentSharing : services.documentSharing,
    ),
    secureStorage,
  };
}
