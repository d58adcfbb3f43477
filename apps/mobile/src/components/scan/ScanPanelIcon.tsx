import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";

const MIN_WINDOW_HEIGHT = 640;

type ScanPanelIconProps = { name: IconName };

/** Omitted on a short screen, where it would push the panel's buttons out of view. */
export function ScanPanelIcon({ name }: ScanPanelIconProps) {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <View style={styles.circle}>
      <Icon name={name} size={44} color="amber" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { padding: 22, borderRadius: 44, backgroundColor: "#FFFFFF1A" },
});
