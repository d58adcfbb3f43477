import { Directory, File, Paths } from "expo-file-system";

import { prepareSharedFile } from "@/services/document-sharing";
import { phoneTemporaryFiles } from "@/services/temporary-files";

function createCacheFile(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true, intermediates: true });
  const file = new File(directory, "file");
  file.write("content");
  return file;
}

test.each(["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker", "Print"])(
  "a file in the %s directory is deleted",
  async (directoryName) => {
    const file = createCacheFile(directoryName);

    await phoneTemporaryFiles.deleteAll();

    expect(file.exists).toBe(false);
  },
);

test("the last shared file is deleted", async () => {
  const file = prepareSharedFile("backup.tar");
  file.write("content");

  await phoneTemporaryFiles.deleteAll();

  expect(file.exists).toBe(false);
});

test("a file in another directory is kept", async () => {
  const file = createCacheFile("Other");

  await phoneTemporaryFiles.deleteAll();

  expect(file.exists).toBe(true);
});
