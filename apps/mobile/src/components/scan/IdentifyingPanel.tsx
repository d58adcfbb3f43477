import { ActivityIndicator } from "react-native";

import { Button } from "@/components/Button";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

import { ScanPanel } from "./ScanPanel";

export function IdentifyingPanel() {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const { photoUri, endScan } = useAppStore("scan", (state) => state);
  return (
    <ScanPanel
      photoUri={photoUri}
      graphic={
        <ActivityIndicator size="large" color={colors.amber} aria-label={t("common.loading")} />
      }
      title={t("scan.identifying")}
    >
      <Button variant="outlinedOnDark" label={t("common.cancel")} onPress={endScan} />
    </ScanPanel>
  );
}
