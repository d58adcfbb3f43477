import { StyleSheet, View } from "react-native";

import { AdBanner } from "@/components/ads/AdBanner";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Scanner } from "@/components/scan/Scanner";
import { Screen } from "@/components/Screen";
import { useCameraPermission } from "@/hooks/use-camera-permission";
import { useLocalizer } from "@/hooks/use-localizer";
import { useScanActions } from "@/hooks/use-scan-actions";
import { useAppStore } from "@/hooks/use-stores";

export default function ScanScreen() {
  const { t } = useLocalizer();
  const actions = useScanActions();
  const permission = useCameraPermission();
  const isCameraAnswered = permission.status === "granted" || permission.status === "denied";
  const isOnline = useAppStore("network", (state) => state.isOnline);

  return (
    <Screen
      isTab
      title={t("tabs.scan")}
      actions={
        <IconButton icon="magnify" label={t("nameSearch.title")} onPress={actions.openSearch} />
      }
    >
      <View style={styles.content}>
        {!isOnline && <Notice icon="wifi-off" message={t("scan.offline")} />}
        <Scanner actions={actions} permission={permission} />
        <AdBanner canAskConsent={isCameraAnswered} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: 12, padding: 12 } });
