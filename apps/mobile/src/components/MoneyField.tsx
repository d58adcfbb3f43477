import { useState } from "react";
import type { TextInputProps } from "react-native";

import { useLocalizer } from "@/hooks/use-localizer";
import { formatMoneyInput, parseMoneyInput } from "@/lib/money/parse-money-input";

import { TextField } from "./TextField";

const EXAMPLE_AMOUNT = 8550;
const MAX_TEXT_LENGTH = 18;

type MoneyFieldProps = Pick<TextInputProps, "autoFocus" | "onBlur" | "onSubmitEditing"> & {
  label: string;
  isLabelHidden?: boolean;
  currency: string;
  /** The typed text, which `parseMoneyInput` turns into minor units. */
  value: string;
  onChangeText: (text: string) => void;
};

export function MoneyField({ currency, ...props }: MoneyFieldProps) {
  const { t, locale, getCurrencySymbol } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  const example = formatMoneyInput({ amount: EXAMPLE_AMOUNT, currency }, locale);
  // "1,200.5" passes through invalid states while it is typed, so the error waits for the blur.
  const isInvalid =
    !isFocused && props.value.trim() !== "" && parseMoneyInput(props.value, currency) === null;

  return (
    <TextField
      {...props}
      prefix={getCurrencySymbol(currency)}
      inputMode="decimal"
      enterKeyHint="done"
      maxLength={MAX_TEXT_LENGTH}
      error={isInvalid ? t("moneyField.invalid", { example }) : undefined}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        props.onBlur?.(event);
      }}
    />
  );
}
