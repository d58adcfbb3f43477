import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { CameraPermissionStatus } from "@/services/camera-permission";

import { useServices } from "./use-services";

/** `status` is null until the system has answered. */
export function useCameraPermission() {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState<CameraPermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () =>
      cameraPermission.getStatus().then(setStatus, () => setStatus("undetermined"));
    void refreshStatus();
    // The user may come back from the system settings with a new permission.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshStatus();
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return {
    status,
    requestAccess: () =>
      cameraPermission.requestAccess().then(setStatus, () => setStatus("denied")),
  };
}
