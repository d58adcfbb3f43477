import { type DocumentSharing, saveThumbnail } from "@/services/document-sharing";

function downloadFile(fileName: string, content: BlobPart, mimeType: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads the file. A browser cannot print to a file, so a PDF downloads as its HTML source. */
export const browserDocumentSharing: DocumentSharing = {
  shareFile: async (fileName, content, { mimeType }) =>
    downloadFile(fileName, content as BlobPart, mimeType),
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html, "text/html"),
  createThumbnail: async (photoUri) => (await saveThumbnail(photoUri)).base64!,
};
