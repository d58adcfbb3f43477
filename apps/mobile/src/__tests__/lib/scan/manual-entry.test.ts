import { createManualEntry, EMPTY_MANUAL_ENTRY, parseManualEntry } from "@/lib/scan/manual-entry";

import { createIdentity } from "../../helpers/collection-fixtures";

function parseFields(fields) {
  return parseManualEntry({ ...EMPTY_MANUAL_ENTRY, distillery: "Glen Nowhere", ...fields });
}

test("only the distillery is required", () => {
  expect(parseFields({}).match).toMatchObject({
    expression: "",
    ageYears: null,
    abv: null,
    bottler: null,
    catalogId: null,
  });
});

test("an unedited entry keeps every field of its identity", () => {
  const identity = createIdentity({
    expression: "1998 15 Year Old Local Barley",
    vintage: 1998,
    bottler: "Cadenhead's",
    bottling: "Batch 4",
    volumeMl: 1000,
    catalogId: null,
  });

  expect(parseManualEntry(createManualEntry(identity)).match).toEqual({
    ...identity,
    confidence: 1,
  });
});

test.each(["46.3", "46,3", "46.3 %", "٤٦٫٣"])("an ABV of %j is 46.3", (abv) => {
  expect(parseFields({ abv }).match.abv).toBe(46.3);
});

test.each([
  [{ age: "18", vintage: "1998", expression: "Sherry Oak" }, "1998 18 Year Old Sherry Oak"],
  [{ age: "12", expression: "12 Jahre" }, "12 Jahre"],
  [{ age: "10", expression: "105" }, "10 Year Old 105"],
])("%j is named %j", (fields, expected) => {
  expect(parseFields(fields).match.expression).toBe(expected);
});

test.each([
  ["distillery", "  "],
  ["age", "0"],
  ["age", "12.5"],
  ["age", "1e1"],
  ["abv", "100"],
  ["vintage", "98"],
  ["vintage", "2999"],
  ["volumeMl", "0.7"],
  ["volumeMl", "0"],
  ["volumeMl", "20001"],
])("%s of %j is invalid", (field, text) => {
  expect(parseFields({ [field]: text })).toEqual({ match: null, invalidFields: [field] });
});
