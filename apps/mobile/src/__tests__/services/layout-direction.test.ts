import { createMemoryStorage } from "@dev/fakes/memory-storage";

import { reloadForDirection } from "@/services/layout-direction";

import { createFakeLayoutDirection } from "../helpers/settings-services";

/** Returns whether a launch in the `isLaunchRtl` direction reloads to reach `isRtl`. */
async function simulateLaunch(isLaunchRtl, isRtl, storage) {
  const layoutDirection = createFakeLayoutDirection(isLaunchRtl);
  await reloadForDirection(isRtl, layoutDirection, storage);
  return layoutDirection.reloadApp.mock.calls.length > 0;
}

test.each([false, true])("a matching direction does not reload (isRtl: %s)", async (isRtl) => {
  expect(await simulateLaunch(isRtl, isRtl, createMemoryStorage())).toBe(false);
});

test.each([false, true])("a host that ignores isRtl %s reloads only once", async (isRtl) => {
  const storage = createMemoryStorage();

  expect(await simulateLaunch(!isRtl, isRtl, storage)).toBe(true);
  expect(await simulateLaunch(!isRtl, isRtl, storage)).toBe(false);
});

test("a direction that was reached can be reloaded to again", async () => {
  const storage = createMemoryStorage();
  await simulateLaunch(false, true, storage);
  await simulateLaunch(true, true, storage);

  expect(await simulateLaunch(false, true, storage)).toBe(true);
});

test("there is no reload when it cannot be recorded", async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error("Disk full")),
  };
  const layoutDirection = createFakeLayoutDirection();

  await expect(reloadForDirection(true, layoutDirection, storage)).rejects.toThrow("Disk full");

  expect(layoutDirection.reloadApp).not.toHaveBeenCalled();
});
