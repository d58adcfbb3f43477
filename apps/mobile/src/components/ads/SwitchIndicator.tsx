import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";

type SwitchIndicatorProps = { isOn: boolean };

/** Shows the state of a row that is itself the switch. A Switch would be a second focus stop. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps) {
  const { colors } = useAppTheme();
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <View style={[styles.track, isOn && styles.trackOn, trackColors]}>
      <View style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, flexDirection: "row", padding: 3, borderWidth: 2, borderRadius: 14 },
  trackOn: { justifyContent: "flex-end" },
  thumb: { width: 18, height: 18, borderRadius: 9 },
});
