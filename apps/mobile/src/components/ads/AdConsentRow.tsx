import { Switch } from "react-native-paper";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveSetting } from "@/hooks/use-save-setting";
import { useShowsAds } from "@/hooks/use-shows-ads";
import { useAppStore } from "@/hooks/use-stores";

/** Renders nothing for a user who sees no ads. */
export function AdConsentRow() {
  const { t } = useLocalizer();
  const showsAds = useShowsAds();
  const adConsent = useAppStore("settings", (state) => state.adConsent);
  const saveSetting = useSaveSetting();

  if (!showsAds) return null;
  return (
    <ListRow
      title={t("ads.personalised")}
      leading={<Icon name="bullhorn-outline" color="primary" />}
      trailing={
        <Switch
          aria-label={t("ads.personalised")}
          hitSlop={12}
          value={adConsent === true}
          onValueChange={(value) => void saveSetting("adConsent", value)}
        />
      }
    />
  );
}
