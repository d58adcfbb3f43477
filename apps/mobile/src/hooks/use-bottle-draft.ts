import { useNavigation } from "expo-router";
import { useState } from "react";

import type { Bottle } from "@/lib/collection/bottle";

import { useLocalizer } from "./use-localizer";
import { useStores } from "./use-stores";
import { useToast } from "./use-toast";

type DraftField = "notes" | "pricePaid";

/** Holds one field of a bottle while it is typed, and stores each change. */
export function useBottleDraft<Field extends DraftField>(bottle: Bottle, field: Field) {
  const { getRecord, editBottle } = useStores().collection.getState();
  // `bottle` can lag an edit that was made just before this screen opened.
  const [value, setValue] = useState(() => (getRecord(bottle.id)?.bottle ?? bottle)[field]);
  const [hasFailed, setHasFailed] = useState(false);
  const navigation = useNavigation();
  const showToast = useToast();
  const { t } = useLocalizer();

  function reportFailure(): void {
    setHasFailed(true);
    // The write can fail after the screen, and so the notice below the field, has closed.
    if (!navigation.isFocused()) showToast(t("common.saveFailed"));
  }

  function saveValue(newValue: Bottle[Field]): void {
    setValue(newValue);
    editBottle(bottle.id, { [field]: newValue }).then(() => setHasFailed(false), reportFailure);
  }

  return { value, saveValue, hasFailed, retrySave: () => saveValue(value) };
}
