import { useFocusEffect, useNavigation, useRouter } from "expo-router";
import { useCallback } from "react";

import type { MessageKey } from "@/lib/i18n/messages";

import { useExclusiveAction } from "./use-exclusive-action";
import { useLocalizer } from "./use-localizer";
import { useServices } from "./use-services";
import { useStores } from "./use-stores";
import { useToast } from "./use-toast";

type GetImageUri = () => Promise<string | null>;

/** The Scan tab's actions. A scan that finishes opens Result; leaving the tab ends any other. */
export function useScanActions() {
  const { scan } = useStores();
  const { scanImages } = useServices();
  const { t } = useLocalizer();
  const { runExclusively } = useExclusiveAction();
  const navigation = useNavigation();
  const router = useRouter();
  const showToast = useToast();

  useFocusEffect(
    useCallback(() => {
      if (scan.getState().status === "finished") scan.getState().endScan();
      return () => {
        if (scan.getState().status !== "finished") scan.getState().endScan();
      };
    }, [scan]),
  );

  function openResult(hasResult: boolean): void {
    if (hasResult) router.push("/result");
  }

  function scanImage(getImageUri: GetImageUri, failureKey: MessageKey): Promise<void> {
    return runExclusively(async () => {
      try {
        const uri = await getImageUri();
        if (uri === null) return;
        void scan.getState().startScan(uri).then(openResult);
        // The user can leave the tab while the camera is still writing the photo.
        if (!navigation.isFocused()) scan.getState().endScan();
      } catch {
        showToast(t(failureKey));
      }
    });
  }

  return {
    scanFromCamera: (takePhoto: GetImageUri) => scanImage(takePhoto, "scan.captureFailed"),
    scanFromGallery: () => scanImage(scanImages.pickImage, "scan.galleryFailed"),
    retryScan: () => scan.getState().retryScan().then(openResult),
    openSearch: () => {
      scan.getState().skipIdentification();
      router.navigate("/search");
    },
  };
}

export type ScanActions = ReturnType<typeof useScanActions>;
