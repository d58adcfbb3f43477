import { waitForDelay } from "@/lib/async/delay";

beforeEach(() => jest.useFakeTimers());

test("a signal that is already aborted rejects without waiting", async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(waitForDelay(60_000, controller.signal)).rejects.toMatchObject({
    kind: "cancelled",
  });
});
