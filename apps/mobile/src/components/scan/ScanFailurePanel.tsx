import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import { ApiError, type ApiErrorKind } from "@/lib/api/api-error";
import { describeRequestError } from "@/lib/api/describe-request-error";
import type { MessageKey } from "@/lib/i18n/messages";

import { ScanPanel } from "./ScanPanel";
import { ScanPanelIcon } from "./ScanPanelIcon";

type FailureHeading = { icon: IconName; title: MessageKey };

const DEFAULT_HEADING: FailureHeading = {
  icon: "cloud-alert-outline",
  title: "scan.failure.title",
};
const HEADINGS: Partial<Record<ApiErrorKind, FailureHeading>> = {
  timeout: { icon: "timer-sand", title: "scan.failure.timeoutTitle" },
  "rate-limited": { icon: "clock-outline", title: "scan.failure.rateLimitedTitle" },
  rejected: { icon: "image-off-outline", title: "scan.failure.photoTitle" },
};

type ScanFailurePanelProps = { onRetry: () => void };

export function ScanFailurePanel({ onRetry }: ScanFailurePanelProps) {
  const { t } = useLocalizer();
  const { photoUri, error, endScan } = useAppStore("scan", (state) => state);
  const isOnline = useAppStore("network", (state) => state.isOnline);
  // Any other error comes from reading the image, so sending it again cannot help either.
  const kind = error instanceof ApiError ? error.kind : "rejected";
  const canRetry = kind !== "rejected";
  const { icon, title } = HEADINGS[kind] ?? DEFAULT_HEADING;

  return (
    <ScanPanel
      photoUri={photoUri}
      graphic={<ScanPanelIcon name={icon} />}
      title={t(title)}
      message={canRetry ? describeRequestError(error, t) : t("scan.failure.photoMessage")}
    >
      {canRetry && (
        <Button
          variant="filledOnDark"
          icon="refresh"
          label={t("common.tryAgain")}
          isDisabled={!isOnline}
          onPress={onRetry}
        />
      )}
      <Button
        variant={canRetry ? "outlinedOnDark" : "filledOnDark"}
        icon="camera-outline"
        label={t("scan.failure.newPhoto")}
        onPress={endScan}
      />
    </ScanPanel>
  );
}
