import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { phoneBackupFiles } from "@/services/backup-files";

// expo-file-system runs on the in-memory mock that its package ships.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(() => jest.clearAllMocks());

function stubPickedFile(bytes) {
  const file = new File(Paths.cache, "picked.tar");
  file.create({ overwrite: true });
  file.write(bytes);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

test("the shared file holds every chunk in order", async () => {
  await phoneBackupFiles.shareFile("backup.tar", async (writeBytes) => {
    writeBytes(Uint8Array.of(1, 2));
    writeBytes(Uint8Array.of(3));
  });

  const [uri] = shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

test("a failed write shares nothing and leaves no file", async () => {
  const sharing = phoneBackupFiles.shareFile("backup.tar", async (writeBytes) => {
    writeBytes(Uint8Array.of(1));
    throw new Error("Disk full");
  });

  await expect(sharing).rejects.toThrow("Disk full");
  expect(shareAsync).not.toHaveBeenCalled();
  expect(new Directory(Paths.cache, "shared").list()).toEqual([]);
});

test("a picked file is read at any offset", async () => {
  stubPickedFile(Uint8Array.of(1, 2, 3, 4));

  const file = await phoneBackupFiles.pickFile();

  expect([file.size, [...file.readBytes(2, 5)], [...file.readBytes(0, 1)]]).toEqual([
    4,
    [3, 4],
    [1],
  ]);
});

test("closing a picked file deletes the picker's copy", async () => {
  const copy = stubPickedFile(Uint8Array.of(1));

  (await phoneBackupFiles.pickFile()).close();

  expect(copy.exists).toBe(false);
});

test("a dismissed picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneBackupFiles.pickFile()).toBeNull();
});
