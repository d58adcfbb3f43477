import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { useLocalizer } from "@/hooks/use-localizer";
import { useRegisterModal } from "@/hooks/use-register-modal";

import { Button } from "./Button";
import { Text } from "./Text";

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useLocalizer();
  useRegisterModal(isVisible);
  if (!isVisible) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          <View style={styles.actions}>
            <Button
              variant="text"
              label={cancelLabel ?? t("common.cancel")}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              variant={isDestructive ? "destructive" : "filled"}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "85%" },
  content: { gap: 12, paddingHorizontal: 24, paddingBottom: 20 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
  // Labels that do not fit side by side become full-width buttons.
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
});
