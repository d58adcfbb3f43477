import { Notice } from "@/components/Notice";
import { useLocalizer } from "@/hooks/use-localizer";

type SaveFailedNoticeProps = { onRetry: () => void };

export function SaveFailedNotice({ onRetry }: SaveFailedNoticeProps) {
  const { t } = useLocalizer();
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={t("common.saveFailed")}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}
