import { execFileSync } from "node:child_process";

import { INVALID_BACKUPS } from "@dev/fakes/invalid-backups";
import { collectBytes, createMemoryFile } from "@dev/fakes/memory-files";
import * as fc from "fast-check";

import { formatChecksumLine } from "@/lib/backup/backup-format";
import { readBackup } from "@/lib/backup/read-backup";
import { listTarEntries, writeTarEnd, writeTarEntry } from "@/lib/backup/tar";

import {
  CONTENTS,
  createBackupBytes,
  PHOTO,
  readVersion1Fixture,
} from "../../helpers/backup-fixtures";
import { createRecord } from "../../helpers/collection-fixtures";
import { computeSha256 } from "../../helpers/settings-services";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function readBackupBytes(bytes) {
  return readBackup(createMemoryFile(bytes), computeSha256, async () => {});
}

async function getProblem(bytes) {
  return readBackupBytes(bytes).then(
    () => null,
    (error) => error.problem,
  );
}

/** Returns a backup with one more entry, and checksums that match. */
async function createBackupWithEntry(name, content) {
  const source = createMemoryFile(await createBackupBytes());
  const entries = [...listTarEntries(source)]
    .slice(0, -1)
    .map((entry) => [entry.name, source.readBytes(entry.offset, entry.size)]);
  return collectBytes(async (writeBytes) => {
    let checksums = "";
    for (const [entryName, bytes] of [...entries, [name, content]]) {
      checksums += formatChecksumLine(entryName, await computeSha256(bytes));
      writeTarEntry(writeBytes, entryName, bytes, new Date());
    }
    writeTarEntry(writeBytes, "SHA256SUMS", new TextEncoder().encode(checksums), new Date());
    writeTarEnd(writeBytes);
  });
}

test("a backup reads back as it was written", async () => {
  const backup = await readBackupBytes(await createBackupBytes());

  expect(backup).toMatchObject(CONTENTS);
  expect(backup.readPhoto("first.jpg")).toEqual(PHOTO);
});

test("records that span several entries keep their order", async () => {
  const records = Array.from({ length: 45 }, (_, index) => createRecord({ id: `id-${index}` }));

  expect((await readBackupBytes(await createBackupBytes({ records }))).records).toEqual(records);
});

test("a bottle whose photo file is missing is still backed up", async () => {
  const backup = await readBackupBytes(
    await createBackupBytes({}, { readPhoto: async () => null }),
  );

  expect(backup.records).toEqual(CONTENTS.records);
  expect(backup.readPhoto("first.jpg")).toBeNull();
});

test("the system's tar lists a backup's entries", async () => {
  const listing = execFileSync("tar", ["-tf", "-"], { input: await createBackupBytes() });

  expect(listing.toString().trim().split("\n")).toEqual([
    "dramworth-backup.json",
    "values.json",
    "bottles/0.json",
    "photos/first.jpg",
    "SHA256SUMS",
  ]);
});

test("the version 1 fixture opens whole", async () => {
  const backup = await readBackupBytes(readVersion1Fixture());

  expect(backup).toMatchObject({
    createdAt: "2027-01-09T12:00:00.000Z",
    records: [
      {
        bottle: { id: "first", quantity: 2, pricePaid: { amount: 9500, currency: "GBP" } },
        snapshot: { typical: 22000, latestSale: { hammer: 23000 } },
        earlierSnapshots: [expect.stringContaining('"first-earlier","auction",21000')],
      },
      { bottle: { id: "second", distillery: "Lagavulin" }, snapshot: null },
    ],
    valuePoints: [{ date: "2027-01-04", total: 44000, currency: "GBP" }],
    exchangeRates: { date: "2027-01-08", unitsPerEuro: { GBP: 0.8 } },
  });
  expect([...backup.readPhoto("first.jpg").slice(0, 2)]).toEqual([0xff, 0xd8]);
});

test.each(["foreign", "damaged", "newer"])("a %s file is refused as such", async (problem) => {
  expect(await getProblem(await INVALID_BACKUPS[problem]())).toBe(problem);
});

test("an empty file is foreign", async () => {
  expect(await getProblem(new Uint8Array())).toBe("foreign");
});

test("a file cut at any length is damaged", async () => {
  const bytes = await createBackupBytes();
  const lengths = fc.integer({ min: 100, max: bytes.length - 1 });

  await fc.assert(
    fc.asyncProperty(lengths, async (length) => {
      expect(await getProblem(bytes.slice(0, length))).toBe("damaged");
    }),
    PROPERTY_OPTIONS,
  );
});

test("a flipped bit is either refused or changes nothing that is restored", async () => {
  const bytes = await createBackupBytes();

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(7), async (index, bit) => {
      const changedBytes = bytes.slice();
      changedBytes[index] ^= 1 << bit;
      if (await getProblem(changedBytes)) return;
      const backup = await readBackupBytes(changedBytes);
      expect(backup).toMatchObject(CONTENTS);
      expect(backup.readPhoto("first.jpg")).toEqual(PHOTO);
    }),
    PROPERTY_OPTIONS,
  );
});

test("an added photo entry with a plain name is accepted", async () => {
  expect(await getProblem(await createBackupWithEntry("photos/other.jpg", PHOTO))).toBeNull();
});

test.each(["photos/../other.jpg", "photos/a/b.jpg", "../other.jpg", "/other.jpg", "photos/a.js"])(
  "an entry named %s is refused",
  async (name) => {
    expect(await getProblem(await createBackupWithEntry(name, PHOTO))).toBe("damaged");
  },
);

test("a bottle whose photoPath leaves the photo directory is refused", async () => {
  const records = [createRecord({ photoPath: "../other.jpg" })];
  const bytes = await createBackupBytes({ records }, { readPhoto: async () => null });

  expect(await getProblem(bytes)).toBe("damaged");
});

test("an entry over 32 MB is refused", async () => {
  const content = new Uint8Array(32 * 1024 * 1024 + 1);

  expect(await getProblem(await createBackupWithEntry("photos/large.jpg", content))).toBe(
    "damaged",
  );
});
