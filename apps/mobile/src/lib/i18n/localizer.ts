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
  // The constructor deep-copies its argument, and it runs at launch.
  const messages = { en: MESSAGES.en, [language]: MESSAGES[language] };
  const i18n = new I18n(messages, { locale: language, enableFallback: true });
  i18n.pluralization.register(language, (_i18n, count) => [PLURAL_RULES[language](count), "other"]);
  const { isRtl } = LANGUAGES[language];
  const formatters = createFormatters(locale, isRtl);

  // `count` must be a number to select a plural form, so its digits are grouped afterwards.
  const { interpolate } = i18n;
  i18n.interpolate = (instance, message, { count, ...values }) => {
    const countText = typeof count === "number" ? formatters.formatNumber(count) : count;
    return interpolate(instance, message, { ...values, count: countText as never });
  };

  return {
    ...formatters,
    language,
    locale,
    isRtl,
    t: (key, values) => i18n.t(key, values),
  };
}
