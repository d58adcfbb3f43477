import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import type { useCameraPermission } from "@/hooks/use-camera-permission";
import type { ScanActions } from "@/hooks/use-scan-actions";
import { useAppStore } from "@/hooks/use-stores";

import { CameraPermissionPanel } from "./CameraPermissionPanel";
import { IdentifyingPanel } from "./IdentifyingPanel";
import { ScanFailurePanel } from "./ScanFailurePanel";
import { Viewfinder } from "./Viewfinder";

type ScannerProps = { actions: ScanActions; permission: ReturnType<typeof useCameraPermission> };

/** The camera preview, and the panels that replace it. */
export function Scanner({ actions, permission }: ScannerProps) {
  const backgroundColor = useAppTheme().colors.summaryStart;
  const scanStatus = useAppStore("scan", (state) => state.status);
  const { status: permissionStatus, requestAccess } = permission;
  // A camera that stays mounted in the background can come back with a black preview.
  const isFocused = useIsFocused();
  const isCovered = scanStatus === "identifying" || scanStatus === "failed";
  const needsPermission = permissionStatus !== null && permissionStatus !== "granted";

  return (
    <View style={[styles.scanner, { backgroundColor }]}>
      {permissionStatus === "granted" && isFocused && (
        <Viewfinder
          isCovered={isCovered}
          onCapture={actions.scanFromCamera}
          onPickPhoto={actions.scanFromGallery}
        />
      )}
      {needsPermission && !isCovered && (
        <CameraPermissionPanel
          isDenied={permissionStatus === "denied"}
          onRequestAccess={requestAccess}
          onPickPhoto={actions.scanFromGallery}
        />
      )}
      {scanStatus === "identifying" && <IdentifyingPanel />}
      {scanStatus === "failed" && <ScanFailurePanel onRetry={actions.retryScan} />}
    </View>
  );
}

const styles = StyleSheet.create({ scanner: { flex: 1, borderRadius: 24, overflow: "hidden" } });
