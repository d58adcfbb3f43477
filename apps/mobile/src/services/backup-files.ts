export type BackupFiles = object;

export const phoneBackupFiles: BackupFiles = {};
