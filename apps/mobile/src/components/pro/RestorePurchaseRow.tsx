import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import {
  RESTORE_MESSAGES,
  type RestoreOutcome,
  useRestorePurchase,
} from "@/hooks/use-restore-purchase";
import { useAppStore } from "@/hooks/use-stores";
import { useToast } from "@/hooks/use-toast";

export function RestorePurchaseRow() {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const showToast = useToast();
  const { isPro, removePro } = useAppStore("entitlement", (state) => state);
  const restore = useRestorePurchase();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function showOutcome(outcome: RestoreOutcome): void {
    if (outcome === "notFound" && isPro) setIsConfirmingRemoval(true);
    else showToast(t(RESTORE_MESSAGES[outcome]));
  }

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false);
    removePro().then(
      () => showToast(t("restorePurchase.removed")),
      () => showToast(t("common.saveFailed")),
    );
  }

  return (
    <>
      <ListRow
        title={t("restorePurchase.action")}
        leading={<Icon name="restore" color="primary" />}
        trailing={restore.isPending ? <ActivityIndicator color={colors.primary} /> : null}
        isDisabled={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: showOutcome })}
      />
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title={t("restorePurchase.removeTitle")}
        message={t("restorePurchase.removeMessage")}
        confirmLabel={t("restorePurchase.remove")}
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
