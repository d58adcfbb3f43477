import type { ZodType } from "zod";

export type StoredValue<Value> =
  { status: "missing" } | { status: "invalid" } | { status: "valid"; value: Value };

export function parseStoredValue<Value>(
  text: string | null,
  schema: ZodType<Value>,
): StoredValue<Value> {
  if (text === null) return { status: "missing" };
  try {
    return { status: "valid", value: schema.parse(JSON.parse(text)) };
  } catch {
    return { status: "invalid" };
  }
}
