/**
 * The part of the POSIX ustar format that a backup uses: regular files with short ASCII names.
 * Entries are length-prefixed and uncompressed, so a photo passes through without a per-byte loop,
 * which Hermes would interpret.
 */

export type Bytes = Uint8Array<ArrayBuffer>;
export type WriteBytes = (bytes: Uint8Array) => void;

export type ByteSource = {
  size: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes: (offset: number, length: number) => Bytes;
};

export type TarEntry = { name: string; offset: number; size: number };

const BLOCK_SIZE = 512;
const END_MARKER_SIZE = 2 * BLOCK_SIZE;
const NAME_LENGTH = 100;
const SIZE_OFFSET = 124;
const SIZE_DIGITS = 11;
const CHECKSUM_OFFSET = 148;

function getPaddingSize(size: number): number {
  return (BLOCK_SIZE - (size % BLOCK_SIZE)) % BLOCK_SIZE;
}

function formatOctal(value: number, digitCount: number): string {
  return `${value.toString(8).padStart(digitCount, "0")}\0`;
}

function createHeader(name: string, size: number, modifiedAt: Date): Uint8Array {
  if (name.length > NAME_LENGTH) throw new Error(`name exceeds ${NAME_LENGTH} bytes: ${name}`);
  const fields = [
    name.padEnd(NAME_LENGTH, "\0"),
    formatOctal(0o644, 7), // mode
    formatOctal(0, 7), // user id
    formatOctal(0, 7), // group id
    formatOctal(size, SIZE_DIGITS),
    formatOctal(Math.floor(modifiedAt.getTime() / 1000), 11),
    " ".repeat(8), // the checksum, which counts itself as spaces
    "0", // regular file
    "\0".repeat(NAME_LENGTH), // link target
    "ustar\x0000",
  ];
  const encoder = new TextEncoder();
  const header = encoder.encode(fields.join("").padEnd(BLOCK_SIZE, "\0"));
  const checksum = header.reduce((sum, byte) => sum + byte, 0);
  header.set(encoder.encode(formatOctal(checksum, 6)), CHECKSUM_OFFSET);
  return header;
}

export function writeTarEntry(
  writeBytes: WriteBytes,
  name: string,
  content: Uint8Array,
  modifiedAt: Date,
): void {
  const header = createHeader(name, content.length, modifiedAt);
  const entry = new Uint8Array(BLOCK_SIZE + content.length + getPaddingSize(content.length));
  entry.set(header);
  entry.set(content, BLOCK_SIZE);
  writeBytes(entry);
}

export function writeTarEnd(writeBytes: WriteBytes): void {
  writeBytes(new Uint8Array(END_MARKER_SIZE));
}

function readText(source: ByteSource, offset: number, length: number): string {
  const bytes = source.readBytes(offset, length);
  const end = bytes.indexOf(0);
  return String.fromCharCode(...(end === -1 ? bytes : bytes.subarray(0, end)));
}

export function readFirstTarName(source: ByteSource): string {
  return readText(source, 0, NAME_LENGTH);
}

/** Yields each entry that is whole. It stops at the end marker, a malformed header or a cut. */
export function* listTarEntries(source: ByteSource): Generator<TarEntry> {
  let headerOffset = 0;
  while (headerOffset + BLOCK_SIZE + END_MARKER_SIZE <= source.size) {
    const sizeText = readText(source, headerOffset + SIZE_OFFSET, SIZE_DIGITS);
    if (!/^[0-7]+$/.test(sizeText)) return;
    const size = parseInt(sizeText, 8);
    const offset = headerOffset + BLOCK_SIZE;
    const nextHeaderOffset = offset + size + getPaddingSize(size);
    if (nextHeaderOffset + END_MARKER_SIZE > source.size) return;
    yield { name: readText(source, headerOffset, NAME_LENGTH), offset, size };
    headerOffset = nextHeaderOffset;
  }
}
