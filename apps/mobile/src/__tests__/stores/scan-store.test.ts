import { createMatch, FAKE_IDENTIFY_CLIENTS } from "@dev/fakes/identify-clients";

import { createScanStore } from "@/stores/scan-store";

import { createFakeScanImages } from "../helpers/scan-services";

const SOURCE_URI = "file:///cache/source.jpg";

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function createTestStore({ identifyClient = FAKE_IDENTIFY_CLIENTS.high, ...imageOverrides } = {}) {
  const scanImages = { ...createFakeScanImages([SOURCE_URI]), ...imageOverrides };
  return { store: createScanStore({ identifyClient, scanImages }), files: scanImages.files };
}

test("the source is deleted when it cannot be resized", async () => {
  const { store, files } = createTestStore({
    resizeImage: () => Promise.reject(new Error("corrupt image")),
  });

  await store.getState().startScan(SOURCE_URI);

  expect(store.getState().status).toBe("failed");
  expect(files.size).toBe(0);
});

test("a scan ended during the resize sends nothing and leaves no file", async () => {
  const identifyPhoto = jest.fn();
  const { store, files } = createTestStore({ identifyClient: { identifyPhoto } });

  const scan = store.getState().startScan(SOURCE_URI);
  store.getState().endScan();
  await scan;

  expect(identifyPhoto).not.toHaveBeenCalled();
  expect(files.size).toBe(0);
});

test("a late answer to a cancelled scan does not replace the next scan's", async () => {
  const lateAnswer = createDeferred();
  const identifyPhoto = jest
    .fn()
    .mockReturnValueOnce(lateAnswer.promise)
    .mockResolvedValue([createMatch({ catalogId: "second" })]);
  const { store } = createTestStore({ identifyClient: { identifyPhoto } });
  const firstScan = store.getState().startScan(SOURCE_URI);
  await flushPromises();
  await store.getState().startScan(SOURCE_URI);

  lateAnswer.resolve([createMatch({ catalogId: "first" })]);

  expect(await firstScan).toBe(false);
  expect(store.getState().selection.match.catalogId).toBe("second");
});

test("the photo outlives the scan until a save has finished with it", async () => {
  const { store, files } = createTestStore();
  await store.getState().startScan(SOURCE_URI);
  const save = createDeferred();
  store.getState().runWithPhoto(() => save.promise);

  store.getState().endScan();
  await flushPromises();
  expect(files.size).toBe(1);

  save.resolve();
  await flushPromises();
  expect(files.size).toBe(0);
});

test("a failed deletion does not fail the scan", async () => {
  const { store } = createTestStore({
    deleteImage: () => Promise.reject(new Error("file is locked")),
  });

  expect(await store.getState().startScan(SOURCE_URI)).toBe(true);
});
