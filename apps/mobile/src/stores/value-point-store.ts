import { createStore } from "zustand";

import { createKeyedQueue } from "@/lib/async/keyed-queue";
import { type CollectionValuePoint, collectionValuePointSchema } from "@/lib/collection/bottle";
import { createValuePoint } from "@/lib/collection/value-point";
import { createRecordTable } from "@/services/record-table";
import type { Services } from "@/services/services";

import { isCollectionComplete } from "./collection-store";
import type { SourceStores } from "./source-stores";

type ValuePointState = {
  /** Oldest first, one per day. */
  points: CollectionValuePoint[];
  load: () => Promise<void>;
  /** Stores the current total as today's point, unless that total would be incomplete. */
  recordValuePoint: () => Promise<void>;
  /** Adds the points of days that have none. */
  restorePoints: (points: CollectionValuePoint[]) => Promise<void>;
};

export function createValuePointStore(
  { storage }: Pick<Services, "storage">,
  { collection, exchangeRates, settings }: SourceStores,
) {
  const table = createRecordTable(storage, "value-point", collectionValuePointSchema);
  const enqueueTask = createKeyedQueue();

  return createStore<ValuePointState>((set, get) => {
    function publishPoints(newPoints: CollectionValuePoint[]): void {
      const points = new Map([...get().points, ...newPoints].map((point) => [point.date, point]));
      set({
        points: [...points.values()].sort((left, right) => (left.date < right.date ? -1 : 1)),
      });
    }

    return {
      points: [],
      load: async () => publishPoints((await table.readAll()).values),

      recordValuePoint: async () => {
        if (!isCollectionComplete(collection.getState())) return;
        const { records } = collection.getState();
        // The chart starts with the first bottle, not at 0 on the day of installation.
        if (records.length === 0 && get().points.length === 0) return;

        const { currency } = settings.getState();
        const { unitsPerEuro } = exchangeRates.getState();
        const point = createValuePoint(records, currency, unitsPerEuro, new Date());
        if (!point) return;
        await enqueueTask(point.date, () => table.write(point.date, point));
        publishPoints([point]);
      },

      restorePoints: async (points) => {
        const addedPoints: CollectionValuePoint[] = [];
        try {
          for (const point of points) {
            await enqueueTask(point.date, async () => {
              if ((await table.read(point.date)).status === "valid") return;
              await table.write(point.date, point);
              addedPoints.push(point);
            });
          }
        } finally {
          publishPoints(addedPoints);
        }
      },
    };
  });
}
