import { type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet, type TextInput, type TextInputProps } from "react-native";

import { Card } from "@/components/Card";
import { TextField } from "@/components/TextField";
import { useLocalizer } from "@/hooks/use-localizer";
import type { MessageKey } from "@/lib/i18n/messages";
import { type ManualEntry, type ManualEntryField, MAX_NAME_LENGTH } from "@/lib/scan/manual-entry";

const NAME_INPUT: TextInputProps = {
  autoCapitalize: "words",
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
};

const FIELDS: { name: ManualEntryField; input: TextInputProps; error?: MessageKey }[] = [
  { name: "distillery", input: NAME_INPUT, error: "manualEntry.distilleryError" },
  { name: "expression", input: NAME_INPUT },
  { name: "age", input: { inputMode: "numeric", maxLength: 3 }, error: "manualEntry.ageError" },
  { name: "abv", input: { inputMode: "decimal", maxLength: 6 }, error: "manualEntry.abvError" },
  {
    name: "vintage",
    input: { inputMode: "numeric", maxLength: 4 },
    error: "manualEntry.vintageError",
  },
  { name: "bottler", input: NAME_INPUT },
  { name: "bottling", input: NAME_INPUT },
  { name: "cask", input: NAME_INPUT },
  { name: "region", input: NAME_INPUT },
  {
    name: "volumeMl",
    input: { inputMode: "numeric", maxLength: 5 },
    error: "manualEntry.volumeMlError",
  },
];

export type ManualEntryFieldsRef = { focusField: (name: ManualEntryField) => void };

type ManualEntryFieldsProps = {
  ref: Ref<ManualEntryFieldsRef>;
  entry: ManualEntry;
  invalidFields: ManualEntryField[];
  onChange: (entry: ManualEntry) => void;
};

export function ManualEntryFields({ ref, entry, invalidFields, onChange }: ManualEntryFieldsProps) {
  const { t } = useLocalizer();
  const inputsRef = useRef<Partial<Record<ManualEntryField, TextInput | null>>>({});
  const focusField = (name: ManualEntryField) => inputsRef.current[name]?.focus();
  useImperativeHandle(ref, () => ({ focusField }));

  return (
    <Card style={styles.card}>
      {FIELDS.map(({ name, input, error }, index) => {
        const nextName = FIELDS[index + 1]?.name;
        return (
          <TextField
            key={name}
            ref={(textInput) => {
              inputsRef.current[name] = textInput;
            }}
            {...input}
            enterKeyHint={nextName ? "next" : "done"}
            submitBehavior={nextName ? "submit" : "blurAndSubmit"}
            onSubmitEditing={() => nextName && focusField(nextName)}
            label={t(`manualEntry.${name}`)}
            value={entry[name]}
            error={error && invalidFields.includes(name) ? t(error) : undefined}
            onChangeText={(text) => onChange({ ...entry, [name]: text })}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 16 } });
