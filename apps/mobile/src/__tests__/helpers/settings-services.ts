import { createHash } from "node:crypto";

import { collectBytes, createMemoryFile } from "@dev/fakes/memory-files";

export function createFakeLayoutDirection(isRtl = false) {
  return { isRtl, setRtl: jest.fn(), reloadApp: jest.fn(async () => {}) };
}

export async function computeSha256(bytes) {
  return Uint8Array.from(createHash("sha256").update(bytes).digest()).buffer;
}

/** The picker returns `pickedBytes`, or is dismissed when they are null. */
export function createFakeBackupFiles(pickedBytes = null) {
  const sharedFiles = [];
  const pickedFile = pickedBytes && { ...createMemoryFile(pickedBytes), close: jest.fn() };
  return {
    sharedFiles,
    pickedFile,
    shareFile: async (fileName, writeContent) => {
      sharedFiles.push({ fileName, bytes: await collectBytes(writeContent) });
    },
    pickFile: async () => pickedFile,
    computeSha256,
  };
}

export function createSettingsTestServices() {
  return { backupFiles: createFakeBackupFiles(), layoutDirection: createFakeLayoutDirection() };
}
