import { useAwaitWrite } from "./use-await-write";
import { useAppStore } from "./use-stores";

/** The returned function resolves to whether the write succeeded, and shows a failure. */
export function useChangeQuantity(): (bottleId: string, delta: number) => Promise<boolean> {
  const changeQuantity = useAppStore("collection", (state) => state.changeQuantity);
  const awaitWrite = useAwaitWrite();
  return (bottleId, delta) => awaitWrite(changeQuantity(bottleId, delta));
}
