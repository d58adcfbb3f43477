import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import type { ComputeSha256 } from "@/lib/backup/backup-format";
import type { ByteSource, WriteBytes } from "@/lib/backup/tar";

import { type FileType, openShareSheet, prepareSharedFile } from "./document-sharing";

export const BACKUP_FILE_TYPE: FileType = {
  mimeType: "application/x-tar",
  uti: "public.tar-archive",
};

export type PickedFile = ByteSource & { close: () => void };

export type BackupFiles = {
  /** Streams `writeContent` to a file and opens the share sheet. A failed write leaves no file. */
  shareFile: (
    fileName: string,
    writeContent: (writeBytes: WriteBytes) => Promise<void>,
  ) => Promise<void>;
  /** Resolves to null when the user dismisses the picker. */
  pickFile: () => Promise<PickedFile | null>;
  computeSha256: ComputeSha256;
};

export const phoneBackupFiles: BackupFiles = {
  shareFile: async (fileName, writeContent) => {
    const file = prepareSharedFile(fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((bytes) => handle.writeBytes(bytes));
    } catch (error) {
      file.delete();
      throw error;
    } finally {
      handle.close();
    }
    await openShareSheet(file, BACKUP_FILE_TYPE);
  },

  pickFile: async () => {
    // Storage providers disagree on a tar file's MIME type, so the picker offers every type. Its
    // copy in the cache is seekable and cannot change between verification and restore.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      readBytes: (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },

  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
