import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";

import { IconButton } from "@/components/IconButton";
import { useIsPro } from "@/hooks/use-is-pro";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenPaywall } from "@/hooks/use-open-paywall";

import { ExportSheet } from "./ExportSheet";

type SheetParams = { sheet?: "export" };

/** The route's `sheet=export` parameter opens the sheet, so the paywall can return to it. */
export function ExportButton() {
  const { t } = useLocalizer();
  // Unlike `router.setParams`, this changes the Collection route even after it has lost focus.
  const navigation = useNavigation<{ setParams: (params: SheetParams) => void }>();
  const { sheet } = useLocalSearchParams<SheetParams>();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const openPaywall = useOpenPaywall();

  return (
    <>
      <IconButton
        icon="export-variant"
        label={t("export.title")}
        onPress={() => (isPro ? navigation.setParams({ sheet: "export" }) : openPaywall("export"))}
      />
      {isPro && isFocused && sheet === "export" && (
        <ExportSheet onClose={() => navigation.setParams({ sheet: undefined })} />
      )}
    </>
  );
}
