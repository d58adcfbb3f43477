import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { SHARED_DIRECTORY_NAME } from "./temporary-files";

/** `uti` is the type identifier that iOS uses instead of `mimeType`. */
export type FileType = { mimeType: string; uti: string };

/** The share functions resolve when the share sheet closes, whether or not the user shared. */
export type DocumentSharing = {
  shareFile: (fileName: string, content: string | Uint8Array, type: FileType) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Resolves to a small base64 JPEG, because iOS cannot print an image from a file URI. */
  createThumbnail: (photoUri: string) => Promise<string>;
};

const PDF_TYPE: FileType = { mimeType: "application/pdf", uti: "com.adobe.pdf" };
// A4 in points. iOS takes the margins from here, and Android from the document's @page rule.
const PDF_PAGE = { width: 595, height: 842, margins: { top: 40, right: 36, bottom: 40, left: 36 } };
// About 190 dpi at the width that the report prints.
const THUMBNAIL_WIDTH = 96;

/**
 * On Android the receiving app can read a file after the share sheet has closed, so each shared
 * file stays in the cache until the next one replaces it, or until the next launch.
 */
export function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export function openShareSheet(file: File, { mimeType, uti }: FileType): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: uti });
}

export async function saveThumbnail(photoUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(photoUri).resize({ width: THUMBNAIL_WIDTH });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
  } finally {
    // Hundreds of decoded photos would otherwise wait for garbage collection.
    context.release();
    image.release();
  }
}

export const phoneDocumentSharing: DocumentSharing = {
  shareFile: async (fileName, content, type) => {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(content);
    await openShareSheet(file, type);
  },
  sharePdf: async (fileName, html) => {
    const { uri } = await printToFileAsync({ html, ...PDF_PAGE });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await openShareSheet(file, PDF_TYPE);
  },
  createThumbnail: async (photoUri) => {
    const { uri, base64 } = await saveThumbnail(photoUri);
    new File(uri).delete();
    return base64!;
  },
};
