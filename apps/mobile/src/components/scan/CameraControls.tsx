import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

type CameraControlsProps = {
  isCameraReady: boolean;
  isTorchOn: boolean;
  onPickPhoto: () => void;
  onTakePhoto: () => void;
  onToggleTorch: () => void;
};

export function CameraControls({
  isCameraReady,
  isTorchOn,
  onPickPhoto,
  onTakePhoto,
  onToggleTorch,
}: CameraControlsProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const canTakePhoto = isOnline && isCameraReady;

  return (
    <LinearGradient colors={["#0D090600", "#0D0906CC"]} style={styles.controls}>
      <IconButton
        icon="image-outline"
        color="onSummary"
        label={t("scan.choosePhoto")}
        isDisabled={!isOnline}
        onPress={onPickPhoto}
        style={styles.sideButton}
      />
      <Touchable
        aria-label={t("scan.takePhoto")}
        disabled={!canTakePhoto}
        onPress={onTakePhoto}
        style={[styles.shutter, !canTakePhoto && styles.disabled]}
      >
        <View style={[styles.shutterCore, { backgroundColor: colors.amber }]} />
      </Touchable>
      <IconButton
        icon="flashlight"
        color={isTorchOn ? "summaryStart" : "onSummary"}
        label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
        onPress={onToggleTorch}
        style={[styles.sideButton, isTorchOn && { backgroundColor: colors.amber }]}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    paddingTop: 4,
    paddingBottom: 20,
  },
  sideButton: { width: 52, height: 52, backgroundColor: "#403A36E6" },
  shutter: { padding: 4, borderWidth: 3, borderRadius: 38, borderColor: "#FFFFFF" },
  shutterCore: { width: 62, height: 62, borderRadius: 31 },
  disabled: { opacity: 0.38 },
});
