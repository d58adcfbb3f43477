import type { Bytes, WriteBytes } from "@/lib/backup/tar";
import type { PickedFile } from "@/services/backup-files";

export function createMemoryFile(bytes: Bytes): PickedFile {
  return {
    size: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
    close: () => {},
  };
}

/** Returns everything that `writeContent` writes, as one array. */
export async function collectBytes(
  writeContent: (writeBytes: WriteBytes) => Promise<void> | void,
): Promise<Bytes> {
  const chunks: Uint8Array[] = [];
  await writeContent((chunk) => chunks.push(chunk));
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
