import { createStore } from "zustand";

import type { Match } from "@/lib/api/types";
import { selectBestMatch } from "@/lib/scan/confidence";
import type { Services } from "@/services/services";

export type MatchSelection = {
  match: Match;
  /** The user picked `match`, so its confidence no longer describes the result. */
  isChosen: boolean;
};

type Scan = {
  status: "idle" | "identifying" | "failed" | "finished";
  /** The resized copy, which exists until the scan ends. */
  photoUri: string | null;
  error: unknown;
  matches: Match[];
  selection: MatchSelection | null;
};

type ScanState = Scan & {
  /** Deletes the file at `sourceUri`. Resolves to whether there is a result to show. */
  startScan: (sourceUri: string) => Promise<boolean>;
  /** Sends the same photo again. Resolves to whether there is a result to show. */
  retryScan: () => Promise<boolean>;
  /** Leaves a failed scan without matches, keeping its photo for a bottle found by name. */
  skipIdentification: () => void;
  chooseMatch: (match: Match) => void;
  /** Runs `task` with the photo, and defers the photo's deletion until `task` has settled. */
  runWithPhoto: <Result>(task: (photoUri: string | null) => Promise<Result>) => Promise<Result>;
  /** Aborts the request and deletes the photo. */
  endScan: () => void;
};

const IDLE_SCAN: Scan = {
  status: "idle",
  photoUri: null,
  error: null,
  matches: [],
  selection: null,
};

export function createScanStore({ identifyClient, scanImages }: Services) {
  let abortController = new AbortController();
  let photoTask: Promise<unknown> = Promise.resolve();

  function deleteImage(uri: string): void {
    // The next launch deletes the file if this fails.
    scanImages.deleteImage(uri).catch(() => {});
  }

  async function resizeAndDeleteSource(sourceUri: string): Promise<string> {
    try {
      return await scanImages.resizeImage(sourceUri);
    } finally {
      deleteImage(sourceUri);
    }
  }

  return createStore<ScanState>((set, get) => {
    async function identifyPhoto(getPhotoUri: () => Promise<string>): Promise<boolean> {
      const { signal } = abortController;
      set({ status: "identifying", error: null });
      try {
        const photoUri = await getPhotoUri();
        if (signal.aborted) {
          deleteImage(photoUri);
          return false;
        }
        set({ photoUri });
        const matches = await identifyClient.identifyPhoto(photoUri, signal);
        if (signal.aborted) return false;
        const match = selectBestMatch(matches);
        set({
          status: "finished",
          matches: match ? matches : [],
          selection: match && { match, isChosen: false },
        });
        return true;
      } catch (error) {
        if (!signal.aborted) set({ status: "failed", error });
        return false;
      }
    }

    return {
      ...IDLE_SCAN,
      startScan: (sourceUri) => {
        get().endScan();
        return identifyPhoto(() => resizeAndDeleteSource(sourceUri));
      },
      retryScan: async () => {
        const { status, photoUri } = get();
        return status === "failed" && photoUri !== null && identifyPhoto(async () => photoUri);
      },
      skipIdentification: () => {
        if (get().status === "failed") set({ status: "finished", error: null });
      },
      chooseMatch: (match) => set({ status: "finished", selection: { match, isChosen: true } }),
      runWithPhoto: (task) => {
        const result = task(get().photoUri);
        photoTask = Promise.allSettled([photoTask, result]);
        return result;
      },
      endScan: () => {
        const { photoUri } = get();
        abortController.abort();
        abortController = new AbortController();
        set(IDLE_SCAN);
        if (photoUri !== null) void photoTask.then(() => deleteImage(photoUri));
      },
    };
  });
}
