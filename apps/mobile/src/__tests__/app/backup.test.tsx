import { INVALID_BACKUPS } from "@dev/fakes/invalid-backups";
import { createMemoryPhotoStore } from "@dev/fakes/memory-photo-store";
import { createMemoryStorage } from "@dev/fakes/memory-storage";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { formatLocalDate } from "@/lib/dates/local-date";

import { CONTENTS, createBackupBytes, PHOTO, RECORDS } from "../helpers/backup-fixtures";
import {
  createCollectionServices,
  createRecord,
  getBottleKey,
  readStoredRecord,
} from "../helpers/collection-fixtures";
import { pressButton } from "../helpers/interactions";
import { createProUserServices } from "../helpers/pro-services";
import { renderApp } from "../helpers/render-app";
import { computeSha256, createFakeBackupFiles } from "../helpers/settings-services";
import { createFakeConnectivity } from "../helpers/test-services";

// Being offline stops the launch from recording a value point, and a backup needs no connection.
async function renderBackupScreen(overrides = {}) {
  const services = { connectivity: createFakeConnectivity(false), ...overrides };
  return renderApp({ url: "/settings/backup", services });
}

async function createBackup(services) {
  const backupFiles = createFakeBackupFiles();
  const { unmount } = await renderBackupScreen({ ...services, backupFiles });
  await pressButton("Create backup");
  await waitFor(() => expect(backupFiles.sharedFiles).toHaveLength(1));
  unmount();
  return backupFiles.sharedFiles[0];
}

async function chooseBackup(bytes, overrides = {}) {
  const backupFiles = createFakeBackupFiles(bytes);
  const { services } = await renderBackupScreen({ backupFiles, ...overrides });
  await pressButton("Choose backup file");
  return services;
}

async function restoreBackup(bytes, overrides) {
  const services = await chooseBackup(bytes, overrides);
  await pressButton("Restore");
  await screen.findByRole("button", { name: "Choose backup file" });
  return services;
}

async function readDeviceData({ storage, photoStore }) {
  const entries = await storage.multiGet(await storage.getAllKeys());
  const names = await photoStore.listPhotoNames();
  return {
    items: Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)])),
    photos: await Promise.all(
      names.map(async (name) => [name, [...(await photoStore.readPhoto(name))]]),
    ),
  };
}

test("a backup restored into an empty app gives an identical collection", async () => {
  const original = createCollectionServices(RECORDS, { valuePoints: CONTENTS.valuePoints });
  const { bytes } = await createBackup(original);

  const restored = await restoreBackup(bytes);

  expect(screen.getByText("3 bottles restored.")).toBeOnTheScreen();
  expect(await readDeviceData(restored)).toEqual(await readDeviceData(original));
});

test("a Pro user's backup does not grant Pro", async () => {
  const { bytes } = await createBackup({
    ...createCollectionServices(RECORDS),
    ...createProUserServices(),
  });

  await restoreBackup(bytes);
  await pressButton("Back");
  fireEvent.press(screen.getByRole("tab", { name: "Settings" }));

  expect(await screen.findByText("Get Dramworth Pro")).toBeOnTheScreen();
});

test("restored bottles show in the collection at once", async () => {
  await restoreBackup(await createBackupBytes());

  await pressButton("View");

  expect(await screen.findByText("£440.00")).toBeOnTheScreen();
});

test("an empty collection cannot be backed up", async () => {
  await renderBackupScreen();

  expect(screen.getByRole("button", { name: "Create backup" })).toBeDisabled();
});

test("a failed backup is shown", async () => {
  const backupFiles = {
    ...createFakeBackupFiles(),
    shareFile: () => Promise.reject(new Error("Disk full")),
  };
  await renderBackupScreen({ ...createCollectionServices(RECORDS), backupFiles });

  await pressButton("Create backup");

  expect(await screen.findByText(/Couldn't create the backup/)).toBeOnTheScreen();
});

test("a cancelled backup shares nothing", async () => {
  let resumeBackup;
  const pause = new Promise((resolve) => (resumeBackup = resolve));
  const backupFiles = {
    ...createFakeBackupFiles(),
    computeSha256: (bytes) => pause.then(() => computeSha256(bytes)),
  };
  await renderBackupScreen({ ...createCollectionServices(RECORDS), backupFiles });
  await pressButton("Create backup");

  await pressButton("Cancel");
  await act(async () => resumeBackup());

  await screen.findByRole("button", { name: "Create backup" });
  expect(backupFiles.sharedFiles).toEqual([]);
  expect(screen.queryByText(/Couldn't create the backup/)).toBeNull();
});

test("unreadable bottles are pointed out before a backup", async () => {
  await renderBackupScreen({ storage: createMemoryStorage({ [getBottleKey("broken")]: "{" }) });

  expect(screen.getByText(/A backup will leave them out/)).toBeOnTheScreen();
});

test("a collection that failed to load cannot be backed up", async () => {
  const storage = { ...createMemoryStorage(), getAllKeys: () => Promise.reject(new Error("I/O")) };
  await renderBackupScreen({ storage });

  expect(screen.getByText("Couldn't open your collection")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Create backup" })).toBeNull();
});

test("the preview counts new and existing bottles", async () => {
  await chooseBackup(await createBackupBytes(), createCollectionServices([RECORDS[1]]));

  expect(await screen.findByText(/Bottles to add: 2\s+Already on this phone: 1/)).toBeOnTheScreen();
});

test("cancelling the preview changes nothing and closes the file", async () => {
  const services = await chooseBackup(await createBackupBytes());
  await screen.findByText("Restore this backup?");

  await pressButton("Cancel");

  expect(await readDeviceData(services)).toEqual({ items: {}, photos: [] });
  expect(services.backupFiles.pickedFile.close).toHaveBeenCalledTimes(1);
});

test("dismissing the picker shows no error", async () => {
  await chooseBackup(null);

  await screen.findByRole("button", { name: "Choose backup file" });
  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
});

test("a restore keeps bottles that the backup lacks", async () => {
  const record = createRecord({ id: "third" });

  const { storage } = await restoreBackup(
    await createBackupBytes(),
    createCollectionServices([record]),
  );

  expect(await readStoredRecord(storage, "third")).toEqual(record);
});

test("today's value point includes the restored bottles", async () => {
  const services = {
    ...createCollectionServices([createRecord({ id: "third" })]),
    connectivity: createFakeConnectivity(true),
  };

  const { storage } = await restoreBackup(await createBackupBytes(), services);

  const text = await storage.getItem(`dramworth:v1:value-point:${formatLocalDate(new Date())}`);
  expect(JSON.parse(text).total).toBe(66000);
});

test("a restore keeps the later edits and the photo of an existing bottle", async () => {
  const edited = createRecord({ ...RECORDS[0].bottle, notes: "Opened", quantity: 1 });
  const services = createCollectionServices([edited]);
  const photo = await services.photoStore.readPhoto("first.jpg");

  await restoreBackup(await createBackupBytes(), services);

  expect(await readStoredRecord(services.storage, "first")).toEqual(edited);
  expect(await services.photoStore.readPhoto("first.jpg")).toBe(photo);
});

test.each([
  ["foreign", INVALID_BACKUPS.foreign, /isn't a Dramworth backup/],
  ["newer", INVALID_BACKUPS.newer, /needs a newer version/],
  ["truncated", async () => (await createBackupBytes()).slice(0, -1500), /incomplete or damaged/],
])("a %s file changes nothing and says why", async (_kind, createBytes, message) => {
  const services = await chooseBackup(await createBytes());

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await readDeviceData(services)).toEqual({ items: {}, photos: [] });
});

test("repeating a restore that ran out of space replaces its partial photo", async () => {
  const files = createMemoryPhotoStore();
  const writePhoto = jest.fn(files.writePhoto).mockImplementationOnce(async (name, bytes) => {
    await files.writePhoto(name, bytes.slice(0, 10));
    throw new Error("Disk full");
  });
  await restoreBackup(await createBackupBytes(), { photoStore: { ...files, writePhoto } });
  expect(screen.getByText(/Couldn't restore everything/)).toBeOnTheScreen();

  await pressButton("Choose backup file");
  await pressButton("Restore");

  await screen.findByText("3 bottles restored.");
  expect(await files.readPhoto("first.jpg")).toEqual(PHOTO);
});
