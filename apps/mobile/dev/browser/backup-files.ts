import { getDocumentAsync } from "expo-document-picker";

import { BACKUP_FILE_TYPE, type BackupFiles, phoneBackupFiles } from "@/services/backup-files";

import { collectBytes, createMemoryFile } from "../fakes/memory-files";
import { browserDocumentSharing } from "./document-sharing";

/** A browser has no file handles, so the whole file passes through memory. */
export const browserBackupFiles: BackupFiles = {
  ...phoneBackupFiles,
  shareFile: async (fileName, writeContent) =>
    browserDocumentSharing.shareFile(fileName, await collectBytes(writeContent), BACKUP_FILE_TYPE),
  pickFile: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? createMemoryFile(new Uint8Array(await file.arrayBuffer())) : null;
  },
};
