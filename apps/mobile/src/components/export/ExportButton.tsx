import { IconButton } from "@/components/IconButton";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenPaywall } from "@/hooks/use-open-paywall";

export function ExportButton() {
  const { t } = useLocalizer();
  const openPaywall = useOpenPaywall();
  return (
    <IconButton
      icon="export-variant"
      label={t("export.title")}
      onPress={() => openPaywall("export")}
    />
  );
}
