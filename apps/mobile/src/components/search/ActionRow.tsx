import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

type ActionRowProps = { icon: IconName; label: string; onPress: () => void };

/** The last row of a list of matches: what to do when none of them is right. */
export function ActionRow({ icon, label, onPress }: ActionRowProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Icon name={icon} size={22} color="primary" />
      <Text variant="strong" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flex: 1 },
});
