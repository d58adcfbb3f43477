import { CameraView } from "expo-camera";
import { impactAsync } from "expo-haptics";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

import { CameraControls } from "./CameraControls";
import { GalleryButton } from "./GalleryButton";
import { LabelGuide } from "./LabelGuide";
import { ScanPanel } from "./ScanPanel";
import { ScanPanelIcon } from "./ScanPanelIcon";

// The photo is downscaled and encoded again, so the best quality would only be slower to write.
const CAPTURE_QUALITY = 0.9;

type ViewfinderProps = {
  /** Hides the controls while a panel covers the preview, which keeps running for the next photo. */
  isCovered: boolean;
  onCapture: (takePhoto: () => Promise<string>) => void;
  onPickPhoto: () => void;
};

export function Viewfinder({ isCovered, onCapture, onPickPhoto }: ViewfinderProps) {
  const { t } = useLocalizer();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<"starting" | "ready" | "failed">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<string> {
    void impactAsync();
    return (await cameraRef.current!.takePictureAsync({ quality: CAPTURE_QUALITY })).uri;
  }

  if (cameraStatus === "failed") {
    if (isCovered) return null;
    return (
      <ScanPanel
        graphic={<ScanPanelIcon name="camera-off-outline" />}
        title={t("scan.cameraUnavailable.title")}
        message={t("scan.cameraUnavailable.message")}
      >
        <Button
          variant="filledOnDark"
          icon="refresh"
          label={t("common.tryAgain")}
          onPress={() => setCameraStatus("starting")}
        />
        <GalleryButton onPress={onPickPhoto} />
      </ScanPanel>
    );
  }

  return (
    <>
      <CameraView
        ref={cameraRef}
        enableTorch={isTorchOn && !isCovered}
        onCameraReady={() => setCameraStatus((status) => (status === "failed" ? status : "ready"))}
        onMountError={() => setCameraStatus("failed")}
        style={StyleSheet.absoluteFill}
      />
      {!isCovered && (
        <>
          <View style={styles.guide}>{isOnline && <LabelGuide />}</View>
          <CameraControls
            isCameraReady={cameraStatus === "ready"}
            isTorchOn={isTorchOn}
            onPickPhoto={onPickPhoto}
            onTakePhoto={() => onCapture(takePhoto)}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ guide: { flex: 1 } });
