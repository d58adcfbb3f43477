import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { getResizeSteps } from "@/lib/scan/upload-size";

const JPEG_QUALITY = 0.85;

/** The temporary image files of a scan. */
export type ScanImages = {
  /** Resolves to a temporary copy of the chosen photo, or to null if the user cancels. */
  pickImage: () => Promise<string | null>;
  /** Writes a downscaled JPEG without the source's metadata, and resolves to its URI. */
  resizeImage: (sourceUri: string) => Promise<string>;
  deleteImage: (uri: string) => Promise<void>;
};

export const phoneScanImages: ScanImages = {
  pickImage: async () => {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0]?.uri ?? null;
  },

  resizeImage: async (sourceUri) => {
    const context = ImageManipulator.manipulate(sourceUri);
    // Only the decoded image has its dimensions after the EXIF rotation.
    const source = await context.renderAsync();
    for (const size of getResizeSteps(source)) context.resize(size);
    const resized = await context.renderAsync();
    try {
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // A 12-megapixel bitmap holds 48 MB, which would otherwise wait for garbage collection.
      for (const sharedObject of [context, source, resized]) sharedObject.release();
    }
  },

  deleteImage: async (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
