import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { type Tone, TONE_COLORS } from "@/lib/theme/colors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type BadgeProps = { label: string; icon?: IconName; tone?: Tone };

export function Badge({ label, icon, tone = "neutral" }: BadgeProps) {
  const { colors } = useAppTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <Text variant="label" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
