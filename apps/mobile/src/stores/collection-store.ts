import { createStore } from "zustand";

import {
  type Bottle,
  type BottleMatch,
  type BottleRecord,
  MAX_QUANTITY,
  MIN_QUANTITY,
} from "@/lib/collection/bottle";
import { appendSnapshot, createBottleRecord, replaceMatch } from "@/lib/collection/bottle-record";
import type { ValueEstimate } from "@/lib/valuation/value-estimate";
import { createBottleRepository } from "@/services/bottle-repository";
import type { Services } from "@/services/services";

export const UNDO_PERIOD_MS = 5000;
const PUBLISH_INTERVAL_MS = 1000;

/** Every action that writes rejects when the write fails, and then changes nothing. */
type CollectionState = {
  status: "loading" | "loaded" | "failed";
  /** Excludes pending deletions. Its order is unspecified. */
  records: BottleRecord[];
  pendingDeletions: BottleRecord[];
  unreadableCount: number;
  load: () => Promise<void>;
  /** Returns the stored record, which `records` can lag by PUBLISH_INTERVAL_MS. */
  getRecord: (id: string) => BottleRecord | undefined;
  /** Brings `records` up to date after `editBottle` or `appendEstimate`. */
  publishRecords: () => void;
  /** Resolves to the new bottle's id. */
  saveBottle: (
    match: BottleMatch,
    estimate: ValueEstimate | null,
    photoUri: string | null,
  ) => Promise<string>;
  editBottle: (id: string, changes: Partial<Pick<Bottle, "notes" | "pricePaid">>) => Promise<void>;
  /** Adds `delta` to the stored quantity, within its limits. */
  changeQuantity: (id: string, delta: number) => Promise<void>;
  changeMatch: (id: string, match: BottleMatch) => Promise<void>;
  /** Discards `estimate` if the bottle is gone or no longer has `catalogId`. */
  appendEstimate: (id: string, catalogId: string, estimate: ValueEstimate) => Promise<void>;
  /** Merges by id and deletes nothing. */
  restoreRecords: (records: BottleRecord[]) => Promise<void>;
  deleteBottle: (id: string) => Promise<void>;
  /** Hides the bottle, and deletes it after UNDO_PERIOD_MS. Settles once it is deleted or undone. */
  scheduleDeletion: (id: string) => Promise<void>;
  undoDeletion: (id: string) => void;
};

/** True when every stored bottle has loaded, so that a total of `records` omits none. */
export function isCollectionComplete({ status, unreadableCount }: CollectionState): boolean {
  return status === "loaded" && unreadableCount === 0;
}

export function createCollectionStore(
  services: Pick<Services, "storage" | "photoStore">,
  createId: () => string,
) {
  const repository = createBottleRepository(services);
  const hiddenIds = new Set<string>();
  const undoCallbacks = new Map<string, () => void>();
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  function withEstimate(record: BottleRecord, estimate: ValueEstimate): BottleRecord {
    return appendSnapshot(record, { ...estimate, id: createId(), bottleId: record.bottle.id });
  }

  return createStore<CollectionState>((set, get) => {
    function publishRecords(): void {
      clearTimeout(publishTimer);
      publishTimer = undefined;
      set({
        records: repository.getRecords().filter(({ bottle }) => !hiddenIds.has(bottle.id)),
        pendingDeletions: [...undoCallbacks.keys()].flatMap((id) => repository.getRecord(id) ?? []),
        unreadableCount: repository.getUnreadableCount(),
      });
    }

    /** Each publication recomputes the total and the list, so frequent writes share one. */
    function schedulePublication(): void {
      publishTimer ??= setTimeout(publishRecords, PUBLISH_INTERVAL_MS);
    }

    /** Resolves to true when UNDO_PERIOD_MS passes without `undoDeletion`. */
    function waitForUndoPeriod(id: string): Promise<boolean> {
      return new Promise((resolve) => {
        const timer = setTimeout(() => endUndoPeriod(true), UNDO_PERIOD_MS);
        function endUndoPeriod(hasExpired: boolean): void {
          clearTimeout(timer);
          undoCallbacks.delete(id);
          resolve(hasExpired);
        }
        undoCallbacks.set(id, () => endUndoPeriod(false));
      });
    }

    return {
      status: "loading",
      records: [],
      pendingDeletions: [],
      unreadableCount: 0,
      getRecord: repository.getRecord,
      publishRecords,

      load: async () => {
        const isLaunch = get().status === "loading";
        try {
          await repository.loadRecords();
        } catch {
          if (isLaunch) set({ status: "failed" });
          return;
        }
        if (isLaunch) await repository.deleteOrphanedPhotos().catch(() => {});
        publishRecords();
        set({ status: "loaded" });
      },

      saveBottle: async (match, estimate, photoUri) => {
        const id = createId();
        const record = createBottleRecord(id, match, photoUri ? `${id}.jpg` : null, new Date());
        await repository.addRecord(estimate ? withEstimate(record, estimate) : record, photoUri);
        publishRecords();
        return id;
      },

      editBottle: async (id, changes) => {
        await repository.updateRecord(id, (record) => ({
          ...record,
          bottle: { ...record.bottle, ...changes },
        }));
        schedulePublication();
      },

      changeQuantity: async (id, delta) => {
        await repository.updateRecord(id, (record) => {
          const quantity = Math.min(
            Math.max(record.bottle.quantity + delta, MIN_QUANTITY),
            MAX_QUANTITY,
          );
          return { ...record, bottle: { ...record.bottle, quantity } };
        });
        publishRecords();
      },

      changeMatch: async (id, match) => {
        await repository.updateRecord(id, (record) => replaceMatch(record, match));
        publishRecords();
      },

      appendEstimate: async (id, catalogId, estimate) => {
        await repository.updateRecord(id, (record) =>
          record.bottle.catalogId === catalogId && !hiddenIds.has(id)
            ? withEstimate(record, estimate)
            : record,
        );
        schedulePublication();
      },

      restoreRecords: async (records) => {
        try {
          for (const record of records) await repository.mergeRecord(record);
        } finally {
          publishRecords();
        }
      },

      deleteBottle: async (id) => {
        await repository.deleteRecord(id);
        publishRecords();
      },

      scheduleDeletion: async (id) => {
        if (hiddenIds.has(id)) return;
        hiddenIds.add(id);
        const undoPeriod = waitForUndoPeriod(id);
        publishRecords();
        try {
          if (await undoPeriod) await repository.deleteRecord(id);
        } finally {
          hiddenIds.delete(id);
          publishRecords();
        }
      },

      undoDeletion: (id) => undoCallbacks.get(id)?.(),
    };
  });
}

export type CollectionStore = ReturnType<typeof createCollectionStore>;
