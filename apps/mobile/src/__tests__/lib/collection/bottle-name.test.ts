import { createMatch } from "@dev/fakes/identify-clients";

import { getBottleSubtitle, joinFacts } from "@/lib/collection/bottle-name";
import { createLocalizer } from "@/lib/i18n/localizer";

const localizer = createLocalizer("en");

test.each([700, 750, null])("the subtitle omits a volume of %s ml", (volumeMl) => {
  expect(getBottleSubtitle(createMatch({ volumeMl }), localizer)).toBe(
    "15 years · Distillery bottling",
  );
});

test("the subtitle names a non-standard volume", () => {
  const match = createMatch({ bottling: "1990s", volumeMl: 1000 });

  expect(getBottleSubtitle(match, localizer)).toBe("15 years · 1990s · 1,000 ml");
});

test("a line of Latin and Arabic facts is right-to-left, with each fact isolated", () => {
  expect(joinFacts(["Batch 10", null, "50 مل"])).toBe(
    "\u200f\u2068Batch 10\u2069 · \u206850 مل\u2069",
  );
});
