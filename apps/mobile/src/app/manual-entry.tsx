import { useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import {
  ManualEntryFields,
  type ManualEntryFieldsRef,
} from "@/components/search/ManualEntryFields";
import { Text } from "@/components/Text";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveManualEntry } from "@/hooks/use-save-manual-entry";
import { useAppStore } from "@/hooks/use-stores";
import {
  createManualEntry,
  EMPTY_MANUAL_ENTRY,
  MAX_NAME_LENGTH,
  parseManualEntry,
} from "@/lib/scan/manual-entry";

/** The form starts from the scan's match with `origin=result`, and otherwise from `name`. */
type ManualEntryParams = { name?: string; bottleId?: string; origin?: "result" };

export default function ManualEntryScreen() {
  const { t } = useLocalizer();
  const { name = "", bottleId, origin } = useLocalSearchParams<ManualEntryParams>();
  const selection = useAppStore("scan", (state) => state.selection);
  const [initialEntry] = useState(
    origin === "result" && selection
      ? createManualEntry(selection.match)
      : { ...EMPTY_MANUAL_ENTRY, distillery: name.slice(0, MAX_NAME_LENGTH) },
  );
  const [entry, setEntry] = useState(initialEntry);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const fieldsRef = useRef<ManualEntryFieldsRef>(null);
  const discard = useDiscardConfirmation(entry !== initialEntry);
  const { isSaving, saveEntry } = useSaveManualEntry(bottleId, discard.allowLeaving);
  const { match, invalidFields } = parseManualEntry(entry);

  function submitEntry(): void {
    setWasSubmitted(true);
    if (match) {
      Keyboard.dismiss();
      void saveEntry(match);
    } else {
      // Focus also scrolls the field and its error into view.
      fieldsRef.current?.focusField(invalidFields[0]!);
    }
  }

  return (
    <Screen title={t("manualEntry.title")}>
      <ScrollContent>
        <Text color="onSurfaceVariant">{t("manualEntry.intro")}</Text>
        <ManualEntryFields
          ref={fieldsRef}
          entry={entry}
          invalidFields={wasSubmitted ? invalidFields : []}
          onChange={setEntry}
        />
        <Button
          label={t(bottleId ? "common.save" : "result.save")}
          isLoading={isSaving}
          onPress={submitEntry}
        />
      </ScrollContent>
      <ConfirmDialog
        isVisible={discard.isConfirming}
        isDestructive
        title={t("manualEntry.discardTitle")}
        message={t("manualEntry.discardMessage")}
        confirmLabel={t("manualEntry.discard")}
        cancelLabel={t("manualEntry.keepEditing")}
        onConfirm={discard.confirmDiscard}
        onCancel={discard.cancelDiscard}
      />
    </Screen>
  );
}
