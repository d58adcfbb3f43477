import { Button } from "@/components/Button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";

type GalleryButtonProps = { onPress: () => void };

/** The way to scan on the panels that replace the camera. */
export function GalleryButton({ onPress }: GalleryButtonProps) {
  const { t } = useLocalizer();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  return (
    <Button
      variant="outlinedOnDark"
      icon="image-outline"
      label={t("scan.choosePhoto")}
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}
