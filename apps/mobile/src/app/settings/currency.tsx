import { useState } from "react";

import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Footnote } from "@/components/settings/Footnote";
import { OptionList } from "@/components/settings/OptionList";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveSetting } from "@/hooks/use-save-setting";
import { useServices } from "@/hooks/use-services";
import { useAppStore } from "@/hooks/use-stores";
import { groupCurrencyOptions } from "@/lib/i18n/currency-options";
import { getDefaultCurrency } from "@/lib/money/currencies";

export default function CurrencyScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const deviceCurrency = getDefaultCurrency(useServices().deviceLocales[0]?.currencyCode);
  const currency = useAppStore("settings", (state) => state.currency);
  const saveSetting = useSaveSetting();
  // The groups are fixed when the screen opens, so a row does not move when it is chosen.
  const [{ suggested, others }] = useState(() =>
    groupCurrencyOptions([currency, deviceCurrency], localizer),
  );
  const groups = [
    { title: t("settings.suggestedCurrencies"), options: suggested },
    { title: t("settings.otherCurrencies"), options: others },
  ];

  return (
    <Screen title={t("settings.currency")}>
      <ScrollContent>
        {groups.map(({ title, options }) => (
          <Section key={title} title={title}>
            <OptionList
              label={title}
              options={options}
              value={currency}
              onSelect={(value) => void saveSetting("currency", value)}
            />
          </Section>
        ))}
        <Footnote text={t("settings.currencyNote")} />
      </ScrollContent>
    </Screen>
  );
}
