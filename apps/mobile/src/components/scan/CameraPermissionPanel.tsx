import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

import { GalleryButton } from "./GalleryButton";
import { ScanPanel } from "./ScanPanel";
import { ScanPanelIcon } from "./ScanPanelIcon";

type CameraPermissionPanelProps = {
  isDenied: boolean;
  onRequestAccess: () => void;
  onPickPhoto: () => void;
};

export function CameraPermissionPanel({
  isDenied,
  onRequestAccess,
  onPickPhoto,
}: CameraPermissionPanelProps) {
  const { t } = useLocalizer();
  const { links } = useServices();
  const showToast = useToast();

  function openSettings(): void {
    links.openSystemSettings().catch(() => showToast(t("scan.permission.openSettingsFailed")));
  }

  if (isDenied) {
    return (
      <ScanPanel
        graphic={<ScanPanelIcon name="camera-off-outline" />}
        title={t("scan.permission.deniedTitle")}
        message={t("scan.permission.deniedMessage")}
      >
        <Button
          variant="filledOnDark"
          icon="cog-outline"
          label={t("scan.permission.openSettings")}
          onPress={openSettings}
        />
        <GalleryButton onPress={onPickPhoto} />
      </ScanPanel>
    );
  }
  return (
    <ScanPanel
      graphic={<ScanPanelIcon name="line-scan" />}
      title={t("scan.permission.askTitle")}
      message={t("scan.permission.askMessage")}
    >
      <Button
        variant="filledOnDark"
        icon="camera-outline"
        label={t("scan.permission.allow")}
        onPress={onRequestAccess}
      />
      <GalleryButton onPress={onPickPhoto} />
      <Text variant="caption" color="onSummaryVariant" isCentered style={styles.privacy}>
        {t("scan.permission.privacy")}
      </Text>
    </ScanPanel>
  );
}

const styles = StyleSheet.create({ privacy: { maxWidth: 256, marginTop: 8 } });
