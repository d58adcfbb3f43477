import { useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { ManualEntryFields } from "@/components/search/ManualEntryFields";
import { Text } from "@/components/Text";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveManualEntry } from "@/hooks/use-save-manual-entry";
import { EMPTY_MANUAL_ENTRY, MAX_NAME_LENGTH, parseManualEntry } from "@/lib/scan/manual-entry";

export default function ManualEntryScreen() {
  const { t } = useLocalizer();
  const { name = "", bottleId } = useLocalSearchParams<{ name?: string; bottleId?: string }>();
  const [initialEntry] = useState({
    ...EMPTY_MANUAL_ENTRY,
    distillery: name.slice(0, MAX_NAME_LENGTH),
  });
  const [entry, setEntry] = useState(initialEntry);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const discard = useDiscardConfirmation(entry !== initialEntry);
  const { isSaving, saveEntry } = useSaveManualEntry(bottleId, discard.allowLeaving);
  const { match, invalidFields } = parseManualEntry(entry);

  function submitEntry(): void {
    Keyboard.dismiss();
    setWasSubmitted(true);
    if (match) void saveEntry(match);
    else if (invalidFields.includes("distillery")) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen title={t("manualEntry.title")}>
      <ScrollContent ref={scrollRef}>
        <Text color="onSurfaceVariant">{t("manualEntry.intro")}</Text>
        <ManualEntryFields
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
