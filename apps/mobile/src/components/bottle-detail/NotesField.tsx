import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useBottleDraft } from "@/hooks/use-bottle-draft";
import { useLocalizer } from "@/hooks/use-localizer";
import { type Bottle, MAX_NOTES_LENGTH } from "@/lib/collection/bottle";

import { SaveFailedNotice } from "./SaveFailedNotice";

type NotesFieldProps = { bottle: Bottle };

export function NotesField({ bottle }: NotesFieldProps) {
  const { t } = useLocalizer();
  const { value, saveValue, hasFailed, retrySave } = useBottleDraft(bottle, "notes");

  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t("bottleDetail.notes")}
        placeholder={t("bottleDetail.notesPlaceholder")}
        maxLength={MAX_NOTES_LENGTH}
        value={value}
        // An input method can exceed `maxLength` while it composes text.
        onChangeText={(text) => saveValue(text.slice(0, MAX_NOTES_LENGTH))}
      />
      {hasFailed && <SaveFailedNotice onRetry={retrySave} />}
      <Text variant="caption" style={styles.counter}>
        {`${value.length}/${MAX_NOTES_LENGTH}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, counter: { alignSelf: "flex-end" } });
