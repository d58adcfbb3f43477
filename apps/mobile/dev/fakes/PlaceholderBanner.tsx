import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { AdBannerProps } from "@/services/ad-slot";

/** Has the size of a standard 320 × 50 banner. */
export function PlaceholderBanner({ isPersonalized }: AdBannerProps) {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <View testID="ad-banner" style={[styles.banner, { backgroundColor }]}>
      <Text variant="caption">
        {isPersonalized ? "Personalised advertisement" : "Advertisement"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: 320,
    maxWidth: "100%",
    height: 50,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
  },
});
