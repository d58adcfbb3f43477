import { createMatch } from "@dev/fakes/identify-clients";

import { selectAlternatives, selectBottlingOptions } from "@/lib/scan/alternatives";
import { getConfidenceLevel, selectBestMatch } from "@/lib/scan/confidence";
import { findOwnedBottles } from "@/lib/scan/owned-bottles";

import { createIdentity, createRecord } from "../../helpers/collection-fixtures";

const STANDARD = createMatch();
const OLDER_ERA = createMatch({ bottling: "1990s", catalogId: "1990s", abv: 43 });

describe("confidence", () => {
  test.each([
    [0.8, "high"],
    [0.796, "high"],
    [0.79, "medium"],
    [0.5, "medium"],
    [0.49, "low"],
  ])("%d is %s", (confidence, expected) => {
    expect(getConfidenceLevel(confidence)).toBe(expected);
  });

  test.each([
    [[0.3], true],
    [[0.29], false],
    [[0.2, 0.1], true],
    [[], false],
  ])("matches with %j identify the bottle: %s", (confidences, expected) => {
    expect(
      selectBestMatch(confidences.map((confidence) => createMatch({ confidence }))) !== null,
    ).toBe(expected);
  });
});

describe("alternatives", () => {
  test("at most 4 are offered", () => {
    const matches = ["a", "b", "c", "d", "e"].map((catalogId) => createMatch({ catalogId }));

    expect(selectAlternatives(matches, STANDARD)).toHaveLength(4);
  });

  test("a bottling found by search is not its own alternative", () => {
    expect(selectAlternatives([STANDARD, OLDER_ERA], { ...OLDER_ERA })).toEqual([STANDARD]);
  });

  test("bottling options keep their order whichever is selected", () => {
    expect(selectBottlingOptions([STANDARD, OLDER_ERA], OLDER_ERA)).toEqual([STANDARD, OLDER_ERA]);
  });

  test.each([
    { ageYears: 18 },
    { bottler: "Signatory" },
    { volumeMl: 1000 },
    { vintage: 1996 },
    { expression: "Rum Wood" },
  ])("an era that also differs by %j is no bottling option", (difference) => {
    expect(selectBottlingOptions([STANDARD, { ...OLDER_ERA, ...difference }], STANDARD)).toEqual(
      [],
    );
  });
});

describe("owned bottles", () => {
  test("the count sums the quantities of the same bottling", () => {
    const records = [
      createRecord({ quantity: 2 }),
      createRecord({ quantity: 3 }),
      createRecord({ catalogId: "other" }),
    ];

    expect(findOwnedBottles(records, createIdentity()).ownedCount).toBe(5);
  });

  test("an entry at the maximum quantity is not incrementable", () => {
    expect(
      findOwnedBottles([createRecord({ quantity: 99 })], createIdentity()).incrementableId,
    ).toBeNull();
  });

  test("bottles outside the catalog match by their description", () => {
    const records = [
      createRecord({ catalogId: null }),
      createRecord({ catalogId: null, ageYears: 19 }),
    ];

    expect(findOwnedBottles(records, createIdentity({ catalogId: null })).ownedCount).toBe(1);
  });
});
