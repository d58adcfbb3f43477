import { createProgressReporter } from "@/lib/backup/progress-reporter";

beforeEach(() => jest.useFakeTimers());

test("a long task reports progress and lets timers run", async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(onProgress);
  jest.advanceTimersByTime(100);

  const pending = reportProgress(0.256);

  expect(jest.getTimerCount()).toBe(1);
  await jest.runAllTimersAsync();
  await pending;
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("an aborted signal stops the task", async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter(jest.fn(), controller.signal);

  controller.abort();

  await expect(reportProgress(0.5)).rejects.toThrow("aborted");
});
