import * as pluralCategories from "make-plural/pluralCategories";

import { LANGUAGE_CODES } from "@/lib/i18n/languages";
import { createLocalizer } from "@/lib/i18n/localizer";
import { MESSAGES } from "@/lib/i18n/messages";
import { DISPLAY_CURRENCIES } from "@/lib/money/currencies";

// These forms stand for exactly one number, which the language writes as a word.
const FORMS_WITH_OPTIONAL_COUNT = { ar: ["one", "two"], he: ["one", "two"] };

/** Maps each dotted key to its string, or to its object of plural forms. */
function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" || "other" in value
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listForms(message) {
  return typeof message === "string" ? [[null, message]] : Object.entries(message);
}

function listPlaceholders(text, ignoredName = null) {
  const names = [...text.matchAll(/{{(.*?)}}/g)].map(([, name]) => name);
  return names.filter((name) => name !== ignoredName).sort();
}

const PLURAL_CATEGORIES = { ...pluralCategories, "zh-Hans": pluralCategories.zh };

const english = new Map(flattenMessages(MESSAGES.en));

describe.each(LANGUAGE_CODES)("%s", (language) => {
  const messages = flattenMessages(MESSAGES[language]);
  const sharedMessages = messages.filter(([key]) => english.has(key));

  test("has the same keys as English", () => {
    expect(messages.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
  });

  test("has exactly its CLDR plural forms wherever English has a plural", () => {
    const categories = PLURAL_CATEGORIES[language].cardinal;

    for (const [key, message] of sharedMessages) {
      const expected = typeof english.get(key) === "string" ? [null] : categories;
      expect([key, listForms(message).map(([form]) => form)]).toEqual([key, expected]);
    }
  });

  test("has the same placeholders as English", () => {
    for (const [key, message] of sharedMessages) {
      const englishText = english.get(key).other ?? english.get(key);
      for (const [form, text] of listForms(message)) {
        const ignoredName = FORMS_WITH_OPTIONAL_COUNT[language]?.includes(form) ? "count" : null;
        const expected = listPlaceholders(englishText, ignoredName);
        expect([key, form, listPlaceholders(text, ignoredName)]).toEqual([key, form, expected]);
      }
    }
  });

  test("has no blank message", () => {
    const blankMessages = messages.filter(([, message]) =>
      listForms(message).some(([, text]) => text.trim() === ""),
    );

    expect(blankMessages).toEqual([]);
  });
});

test("every display currency has a name", () => {
  expect(Object.keys(MESSAGES.en.currencyNames)).toEqual(DISPLAY_CURRENCIES);
});

test.each([
  ["en", 0, "0 bottles"],
  ["en", 1, "1 bottle"],
  ["en", 2000, "2,000 bottles"],
  ["de", 2000, "2.000 Flaschen"],
  ["fr", 0, "0 bouteille"],
  ["ja", 1, "1本"],
  ["zh-Hans", 1, "1 瓶"],
  ["ar", 2, "زجاجتان"],
  ["ar", 3, "3 زجاجات"],
  ["ar", 11, "11 زجاجة"],
  ["he", 1, "בקבוק אחד"],
])("%s counts %d bottles as %s", (language, count, expected) => {
  expect(createLocalizer(language).t("collection.bottleCount", { count })).toBe(expected);
});

test("a value with replacement patterns is inserted literally", () => {
  const text = createLocalizer("en").t("collection.deleted", { name: "US$1 $& Co" });

  expect(text).toBe("US$1 $& Co deleted");
});
