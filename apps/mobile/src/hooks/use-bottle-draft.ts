import { useState } from "react";

import type { Bottle } from "@/lib/collection/bottle";

import { useStores } from "./use-stores";

type DraftField = "notes" | "pricePaid";

/** Holds one field of a bottle while it is typed, and stores each change. */
export function useBottleDraft<Field extends DraftField>(bottle: Bottle, field: Field) {
  const { getRecord, editBottle } = useStores().collection.getState();
  // `bottle` can lag an edit that was made just before this screen opened.
  const [value, setValue] = useState(() => (getRecord(bottle.id)?.bottle ?? bottle)[field]);
  const [hasFailed, setHasFailed] = useState(false);

  function saveValue(newValue: Bottle[Field]): void {
    setValue(newValue);
    editBottle(bottle.id, { [field]: newValue }).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }

  return { value, saveValue, hasFailed, retrySave: () => saveValue(value) };
}
