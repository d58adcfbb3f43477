import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import type { MessageKey } from "@/lib/i18n/messages";

type Tab = { routeName: string; label: MessageKey; icon: IconName; selectedIcon: IconName };

const TABS: Tab[] = [
  { routeName: "index", label: "tabs.scan", icon: "camera-outline", selectedIcon: "camera" },
  {
    routeName: "collection",
    label: "tabs.collection",
    icon: "bottle-wine-outline",
    selectedIcon: "bottle-wine",
  },
  { routeName: "settings", label: "tabs.settings", icon: "cog-outline", selectedIcon: "cog" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };

  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "primary" : "onSurfaceVariant";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={t(label)}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(label)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 8 },
  pressed: { opacity: 0.6 },
  pill: { paddingHorizontal: 20, paddingVertical: 4, borderRadius: 16, overflow: "hidden" },
});
