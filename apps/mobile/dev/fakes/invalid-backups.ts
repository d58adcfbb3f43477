import { FORMAT_VERSION, MANIFEST_NAME } from "@/lib/backup/backup-format";
import { type Bytes, writeTarEnd, writeTarEntry } from "@/lib/backup/tar";

import { collectBytes } from "./memory-files";

function createManifestOnlyFile(version: number): Promise<Bytes> {
  const now = new Date();
  const manifest = new TextEncoder().encode(JSON.stringify({ version, createdAt: now }));
  return collectBytes((writeBytes) => {
    writeTarEntry(writeBytes, MANIFEST_NAME, manifest, now);
    writeTarEnd(writeBytes);
  });
}

export const INVALID_BACKUPS = {
  foreign: async (): Promise<Bytes> => new TextEncoder().encode("name,age\nSpringbank,15\n"),
  damaged: () => createManifestOnlyFile(FORMAT_VERSION),
  newer: () => createManifestOnlyFile(FORMAT_VERSION + 1),
};
