import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Footnote } from "@/components/settings/Footnote";
import { OptionList } from "@/components/settings/OptionList";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveSetting } from "@/hooks/use-save-setting";
import { LANGUAGE_CODES, LANGUAGES } from "@/lib/i18n/languages";

const OPTIONS = LANGUAGE_CODES.map((language) => ({
  value: language,
  title: LANGUAGES[language].name,
  language,
}));

export default function LanguageScreen() {
  const { t, language } = useLocalizer();
  const saveSetting = useSaveSetting();
  return (
    <Screen title={t("settings.language")}>
      <ScrollContent>
        <OptionList
          label={t("settings.language")}
          options={OPTIONS}
          value={language}
          onSelect={(value) => void saveSetting("language", value)}
        />
        <Footnote text={t("settings.languageRestartNote")} />
      </ScrollContent>
    </Screen>
  );
}
