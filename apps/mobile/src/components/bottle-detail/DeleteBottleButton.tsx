import { useState } from "react";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconButton } from "@/components/IconButton";
import { useLocalizer } from "@/hooks/use-localizer";

type DeleteBottleButtonProps = { name: string; onConfirm: () => void };

export function DeleteBottleButton({ name, onConfirm }: DeleteBottleButtonProps) {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t("bottleDetail.delete")}
        onPress={() => {
          // The keyboard of the notes field would cover the dialog.
          Keyboard.dismiss();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t("bottleDetail.confirmDelete.title")}
        message={t("bottleDetail.confirmDelete.message", { name })}
        confirmLabel={t("common.delete")}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      />
    </>
  );
}
