import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Touchable } from "@/components/Touchable";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveSetting } from "@/hooks/use-save-setting";
import { useShowsAds } from "@/hooks/use-shows-ads";
import { useAppStore } from "@/hooks/use-stores";

import { SwitchIndicator } from "./SwitchIndicator";

/** Renders nothing for a user who sees no ads. The whole row is the touch target. */
export function AdConsentRow() {
  const { t } = useLocalizer();
  const isNarrow = useIsNarrow();
  const showsAds = useShowsAds();
  const hasConsent = useAppStore("settings", (state) => state.adConsent === true);
  const saveSetting = useSaveSetting();

  if (!showsAds) return null;
  const indicator = <SwitchIndicator isOn={hasConsent} />;
  return (
    <Touchable
      role="switch"
      aria-label={t("ads.personalised")}
      aria-checked={hasConsent}
      onPress={() => void saveSetting("adConsent", !hasConsent)}
    >
      <ListRow
        title={t("ads.personalised")}
        leading={<Icon name="bullhorn-outline" color="primary" />}
        trailing={isNarrow ? null : indicator}
      />
      {isNarrow && <View style={styles.indicatorBelow}>{indicator}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicatorBelow: { paddingBottom: 12 } });
