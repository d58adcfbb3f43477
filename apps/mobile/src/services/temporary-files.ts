import { Directory, Paths } from "expo-file-system";

export const SHARED_DIRECTORY_NAME = "shared";

/** The app's own directory in the cache, and those in which Expo's libraries leave files. */
const DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
];

/** The scan photos, exports and backup copies that an earlier run of the app left in the cache. */
export type TemporaryFiles = {
  /** Call only at launch, before any of these files is in use. Never rejects. */
  deleteAll: () => Promise<void>;
};

async function emptyCacheDirectory(name: string): Promise<void> {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.list().forEach((entry) => entry.delete());
}

export const phoneTemporaryFiles: TemporaryFiles = {
  deleteAll: async () => {
    await Promise.allSettled(DIRECTORY_NAMES.map(emptyCacheDirectory));
  },
};
