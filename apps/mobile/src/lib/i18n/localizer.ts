import { I18n } from "i18n-js";
import { ar, de, en, es, fr, he, it, ja, ko, nl, pt, zh } from "make-plural/cardinals";

import { createFormatters, type Formatters } from "./formatters";
import { type Language, LANGUAGES } from "./languages";
import { type MessageKey, MESSAGES } from "./messages";

const PLURAL_RULES = { ar, de, en, es, fr, he, it, ja, ko, nl, pt, "zh-Hans": zh };

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export type Localizer = Formatters & {
  language: Language;
  locale: string;
  isRtl: boolean;
  t: Translate;
};

export function createLocalizer(language: Language, locale: string = language): Localizer {
  const i18n = new I18n(MESSAGES, { locale: language, enableFallback: true });
  i18n.pluralization.register(language, (_i18n, count) => [PLURAL_RULES[language](count), "other"]);
  const { isRtl } = LANGUAGES[language];
  return {
    ...createFormatters(locale, isRtl),
    language,
    locale,
    isRtl,
    t: (key, values) => i18n.t(key, values),
  };
}
