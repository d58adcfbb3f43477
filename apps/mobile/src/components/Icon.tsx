import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import type { ColorName } from "@/lib/theme/theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

const DIRECTIONAL_ICONS: IconName[] = ["arrow-left", "chevron-right", "open-in-new"];

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon; the control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = "onSurfaceVariant" }: IconProps) {
  const { colors } = useAppTheme();
  const { isRtl } = useLocalizer();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRtl && DIRECTIONAL_ICONS.includes(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
