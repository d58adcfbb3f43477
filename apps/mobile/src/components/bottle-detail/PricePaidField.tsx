import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { OptionMenu } from "@/components/collection/OptionMenu";
import { MoneyField } from "@/components/MoneyField";
import { Text } from "@/components/Text";
import { useBottleDraft } from "@/hooks/use-bottle-draft";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import type { BottleRecord } from "@/lib/collection/bottle";
import { getSnapshotValue } from "@/lib/collection/collection-total";
import { groupCurrencyOptions } from "@/lib/i18n/currency-options";
import { formatMoneyInput, parseMoneyInput } from "@/lib/money/parse-money-input";

import { GainSummary } from "./GainSummary";
import { SaveFailedNotice } from "./SaveFailedNotice";

type PricePaidFieldProps = { record: BottleRecord };

/** Stores each valid amount as it is typed. Invalid text leaves the stored price unchanged. */
export function PricePaidField({ record }: PricePaidFieldProps) {
  const localizer = useLocalizer();
  const { t, locale } = localizer;
  const displayCurrency = useAppStore("settings", (state) => state.currency);
  const isNarrow = useIsNarrow();
  const draft = useBottleDraft(record.bottle, "pricePaid");
  const pricePaid = draft.value;
  const [currency, setCurrency] = useState(pricePaid?.currency ?? displayCurrency);
  const [text, setText] = useState(() => (pricePaid ? formatMoneyInput(pricePaid, locale) : ""));
  const currencyOptions = useMemo(() => {
    const { suggested, others } = groupCurrencyOptions([displayCurrency], localizer);
    return [...suggested, ...others].map(({ value, title }) => ({ value, label: title }));
  }, [displayCurrency, localizer]);
  const unitValue = getSnapshotValue(record);
  const isTextValid = parseMoneyInput(text, currency) !== null;

  function changePrice(newText: string, newCurrency: string): void {
    setText(newText);
    setCurrency(newCurrency);
    const amount = parseMoneyInput(newText, newCurrency);
    if (amount !== null) draft.saveValue({ amount, currency: newCurrency });
    else if (newText.trim() === "") draft.saveValue(null);
  }

  return (
    <View style={styles.field}>
      <Text variant="section">{t("bottleDetail.pricePaid")}</Text>
      <View style={isNarrow ? styles.field : styles.row}>
        <View style={!isNarrow && styles.amount}>
          <MoneyField
            isLabelHidden
            label={t("bottleDetail.pricePaid")}
            currency={currency}
            value={text}
            onChangeText={(newText) => changePrice(newText, currency)}
          />
        </View>
        <View style={styles.currency}>
          <OptionMenu
            label={t("bottleDetail.paidCurrency", { currency })}
            text={currency}
            icon="cash-multiple"
            options={currencyOptions}
            value={currency}
            onChange={(newCurrency) => changePrice(text, newCurrency)}
          />
        </View>
      </View>
      {draft.hasFailed && <SaveFailedNotice onRetry={draft.retrySave} />}
      {isTextValid && pricePaid && unitValue && (
        <GainSummary
          unitValue={unitValue}
          pricePaid={pricePaid}
          quantity={record.bottle.quantity}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  row: { flexDirection: "row", gap: 8 },
  amount: { flex: 1 },
  // Centers the 44-point button on the 48-point field.
  currency: { alignSelf: "flex-start", marginTop: 2 },
});
