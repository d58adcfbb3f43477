export const LANGUAGES = {
  en: { name: "English", isRtl: false, usesSystemFont: false },
  de: { name: "Deutsch", isRtl: false, usesSystemFont: false },
  fr: { name: "Français", isRtl: false, usesSystemFont: false },
  es: { name: "Español", isRtl: false, usesSystemFont: false },
  it: { name: "Italiano", isRtl: false, usesSystemFont: false },
  pt: { name: "Português", isRtl: false, usesSystemFont: false },
  nl: { name: "Nederlands", isRtl: false, usesSystemFont: false },
  ja: { name: "日本語", isRtl: false, usesSystemFont: true },
  ko: { name: "한국어", isRtl: false, usesSystemFont: true },
  "zh-Hans": { name: "简体中文", isRtl: false, usesSystemFont: true },
  ar: { name: "العربية", isRtl: true, usesSystemFont: true },
  he: { name: "עברית", isRtl: true, usesSystemFont: true },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export type DeviceLocale = {
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
};

// "iw" is the code that Android versions before 15 report for Hebrew.
const LANGUAGE_BY_DEVICE_CODE: Record<string, Language> = { zh: "zh-Hans", iw: "he" };

function findLanguage({ languageCode }: DeviceLocale): Language | undefined {
  return (
    LANGUAGE_BY_DEVICE_CODE[languageCode ?? ""] ??
    LANGUAGE_CODES.find((language) => language === languageCode)
  );
}

export function getDefaultLanguage(deviceLocales: DeviceLocale[]): Language {
  return deviceLocales.map(findLanguage).find(Boolean) ?? "en";
}

/** Adds the device's region, so that English in Britain formats dates as "10 Jan". */
export function getFormatLocale(language: Language, deviceLocales: DeviceLocale[]): string {
  const region = deviceLocales.find((locale) => findLanguage(locale) === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}
