import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { type Tone, TONE_COLORS } from "@/lib/theme/colors";
import { MIN_TOUCH_SIZE } from "@/lib/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type NoticeProps = {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** An inline banner for offline, warning and failure states. */
export function Notice({ message, icon, tone = "warning", action }: NoticeProps) {
  const { colors } = useAppTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.content}>
        <Icon name={icon} size={20} color={content} />
        <Text variant="secondary" color={content} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="section" color={content} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  // The action wraps below the message rather than leave it less than this basis.
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingStart: 12,
    justifyContent: "center",
  },
});
