import { readFileSync } from "node:fs";
import path from "node:path";

import { collectBytes } from "@dev/fakes/memory-files";

import { writeBackup } from "@/lib/backup/write-backup";

import { createRecord, EXCHANGE_RATES } from "./collection-fixtures";
import { computeSha256 } from "./settings-services";

export const RECORDS = [
  createRecord({
    id: "first",
    photoPath: "first.jpg",
    quantity: 2,
    notes: 'Gift, "山崎" 🥃\nSealed',
  }),
  createRecord({ id: "second", distillery: "Lagavulin", catalogId: null }, null),
];

export const CONTENTS = {
  createdAt: "2027-01-09T12:00:00.000Z",
  records: RECORDS,
  valuePoints: [{ date: "2027-01-04", total: 44000, currency: "GBP" }],
  exchangeRates: EXCHANGE_RATES,
};

export const PHOTO = Uint8Array.from({ length: 700 }, (_, index) => index % 256);

export function createBackupBytes(contents = {}, options = {}) {
  return collectBytes((writeBytes) =>
    writeBackup(
      { ...CONTENTS, ...contents },
      {
        writeBytes,
        readPhoto: async () => PHOTO,
        computeSha256,
        reportProgress: async () => {},
        ...options,
      },
    ),
  );
}

/** Users hold files in this format, so the fixture is never regenerated. */
export function readVersion1Fixture() {
  return Uint8Array.from(readFileSync(path.join(__dirname, "../fixtures/backup-v1.tar")));
}
