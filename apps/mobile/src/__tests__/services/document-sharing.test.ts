import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { phoneDocumentSharing } from "@/services/document-sharing";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CSV_TYPE = { mimeType: "text/csv", uti: "public.comma-separated-values-text" };

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(content);
  return file.uri;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test("a shared file is still readable after the share sheet has closed", async () => {
  await phoneDocumentSharing.shareFile("bottles.csv", "name", CSV_TYPE);

  expect(await getSharedFile().text()).toBe("name");
});

test("sharing a file deletes the previous one", async () => {
  await phoneDocumentSharing.shareFile("first.csv", "name", CSV_TYPE);
  const firstFile = getSharedFile();

  await phoneDocumentSharing.shareFile("second.csv", "name", CSV_TYPE);

  expect(firstFile.exists).toBe(false);
});

test("a printed PDF is moved to the requested name and shared", async () => {
  const uri = createCacheFile("printed.pdf", "%PDF");
  printToFileAsync.mockResolvedValue({ uri });

  await phoneDocumentSharing.sharePdf("bottles.pdf", "<p>Report</p>");

  expect(getSharedFile().name).toBe("bottles.pdf");
  expect(await getSharedFile().text()).toBe("%PDF");
  expect(new File(uri).exists).toBe(false);
});

test("creating a thumbnail leaves no file", async () => {
  const uri = createCacheFile("thumbnail.jpg", "JPEG");
  const image = { saveAsync: async () => ({ uri, base64: "SlBFRw==" }), release() {} };
  const context = { resize: () => context, renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);

  expect(await phoneDocumentSharing.createThumbnail("file:///photo.jpg")).toBe("SlBFRw==");
  expect(new File(uri).exists).toBe(false);
});
