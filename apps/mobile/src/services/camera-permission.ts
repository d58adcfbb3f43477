import { Camera, PermissionStatus } from "expo-camera";

export type CameraPermissionStatus = "undetermined" | "granted" | "denied";

export type CameraPermission = {
  getStatus: () => Promise<CameraPermissionStatus>;
  requestAccess: () => Promise<CameraPermissionStatus>;
};

export function createPhoneCameraPermission(): CameraPermission {
  let wasRequested = false;
  return {
    getStatus: async () => {
      const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
      // Android also reports an expired "Only this time" grant as denied, and can prompt again.
      const canPrompt = status === PermissionStatus.DENIED && canAskAgain && !wasRequested;
      return canPrompt ? "undetermined" : status;
    },
    requestAccess: async () => {
      wasRequested = true;
      return (await Camera.requestCameraPermissionsAsync()).granted ? "granted" : "denied";
    },
  };
}
