import { Directory, File, Paths } from "expo-file-system";

import { photoNameSchema } from "@/lib/collection/bottle";

/** The photos of saved bottles, by file name. A URI is never stored: iOS changes it on update. */
export type PhotoStore = {
  getPhotoUri: (name: string) => string;
  copyPhoto: (sourceUri: string, name: string) => Promise<void>;
  /** Resolves to null when the file is missing. */
  readPhoto: (name: string) => Promise<Uint8Array | null>;
  writePhoto: (name: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the file is missing. */
  deletePhoto: (name: string) => Promise<void>;
  listPhotoNames: () => Promise<string[]>;
};

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, "photos");
}

function getPhotoFile(name: string): File {
  return new File(getPhotoDirectory(), photoNameSchema.parse(name));
}

export const phonePhotoStore: PhotoStore = {
  getPhotoUri: (name) => getPhotoFile(name).uri,
  copyPhoto: async (sourceUri, name) => {
    getPhotoDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getPhotoFile(name), { overwrite: true });
  },
  readPhoto: async (name) => {
    const file = getPhotoFile(name);
    return file.exists ? file.bytes() : null;
  },
  writePhoto: async (name, bytes) => {
    const file = getPhotoFile(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  deletePhoto: async (name) => {
    const file = getPhotoFile(name);
    if (file.exists) file.delete();
  },
  listPhotoNames: async () => {
    const directory = getPhotoDirectory();
    // `list()` would create a native object for each of thousands of files.
    return directory.exists ? (directory.info().files ?? []) : [];
  },
};
