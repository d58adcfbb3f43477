import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Divider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { PaywallActions } from "@/components/pro/PaywallActions";
import { PaywallHeader } from "@/components/pro/PaywallHeader";
import { ProBenefits } from "@/components/pro/ProBenefits";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useGoBack } from "@/hooks/use-go-back";
import { useLocalizer } from "@/hooks/use-localizer";
import { useReturnFromPaywall } from "@/hooks/use-return-from-paywall";

const COMPACT_WINDOW_HEIGHT = 700;

export default function PaywallScreen() {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const goBack = useGoBack();
  useReturnFromPaywall();

  // With large text, pinned buttons and their notice would leave no room for the benefits.
  const areActionsPinned = fontScale <= 1.3;
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const darkBackground = { backgroundColor: colors.summaryStart };

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={[darkBackground, { height: insets.top }]} />
      <IconButton
        icon="close"
        color="onSummary"
        label={t("common.close")}
        onPress={goBack}
        style={[styles.closeButton, darkBackground, { top: insets.top + 6 }]}
      />
      <ScrollView bounces={false}>
        <PaywallHeader isCompact={isCompact} />
        <ProBenefits />
        {!areActionsPinned && <PaywallActions />}
      </ScrollView>
      {areActionsPinned && isCompact && <Divider />}
      {areActionsPinned && <PaywallActions />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { position: "absolute", start: 6, zIndex: 1 },
});
