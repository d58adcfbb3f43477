import { type BottleIdentity, type BottleRecord, MAX_QUANTITY } from "@/lib/collection/bottle";

import { hasSameDescription } from "./alternatives";

type OwnedBottles = {
  /** Includes quantities. */
  ownedCount: number;
  /** The newest entry whose quantity can still grow. */
  incrementableId: string | null;
};

function isSameBottling(left: BottleIdentity, right: BottleIdentity): boolean {
  if (left.catalogId !== null || right.catalogId !== null)
    return left.catalogId === right.catalogId;
  return left.bottling === right.bottling && hasSameDescription(left, right);
}

export function findOwnedBottles(records: BottleRecord[], identity: BottleIdentity): OwnedBottles {
  const bottles = records
    .map((record) => record.bottle)
    .filter((bottle) => isSameBottling(bottle, identity))
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  return {
    ownedCount: bottles.reduce((sum, bottle) => sum + bottle.quantity, 0),
    incrementableId: bottles.find((bottle) => bottle.quantity < MAX_QUANTITY)?.id ?? null,
  };
}
