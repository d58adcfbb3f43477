import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";

import { Icon, type IconName } from "./Icon";

type IconCircleProps = { name: IconName; size?: number };

export function IconCircle({ name, size = 44 }: IconCircleProps) {
  const backgroundColor = useAppTheme().colors.primaryContainer;
  return (
    <View style={[styles.circle, { width: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon name={name} size={size / 2} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { aspectRatio: 1, alignItems: "center", justifyContent: "center" },
});
