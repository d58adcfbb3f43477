import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

const GLOW_COLOR = "#7D4814";

type PaywallHeaderProps = { isCompact: boolean };

export function PaywallHeader({ isCompact }: PaywallHeaderProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  return (
    <View style={{ backgroundColor: colors.summaryStart }}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="paywall-glow" cx="50%" cy="45%" rx="48%" ry="45%">
            <Stop offset="0" stopColor={GLOW_COLOR} />
            <Stop offset="1" stopColor={GLOW_COLOR} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#paywall-glow)" />
      </Svg>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <Icon name="gavel" size={isCompact ? 44 : 68} color="amber" />
        <Text variant="bottleName" role="heading" color="onSummary" isCentered style={styles.title}>
          {t("pro.name")}
        </Text>
        <Text color="onSummaryVariant" isCentered>
          {t("paywall.tagline")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: 4, paddingHorizontal: 24, paddingVertical: 48 },
  compactContent: { paddingVertical: 16 },
  title: { marginTop: 4, fontSize: 32, lineHeight: 40 },
});
