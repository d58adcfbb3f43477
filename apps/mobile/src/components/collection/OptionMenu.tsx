import { useCallback, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Menu } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import { useRegisterModal } from "@/hooks/use-register-modal";
import { MIN_TOUCH_SIZE } from "@/lib/theme/theme";

type OptionMenuProps<Value> = {
  /** The button's accessibility label. */
  label: string;
  text: string;
  icon: IconName;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A pill button that opens a menu of mutually exclusive options. */
export function OptionMenu<Value extends string>({
  label,
  text,
  icon,
  options,
  value,
  onChange,
}: OptionMenuProps<Value>) {
  const { colors, dark } = useAppTheme();
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  useRegisterModal(isOpen);
  // Menu drops its Back button listener whenever this callback changes.
  const closeMenu = useCallback(() => setIsOpen(false), []);
  // Menu ignores the safe area. At this height it fits on one side of any button without entering it.
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height / 2 - Math.max(insets.top, insets.bottom) - 24;
  const menuColors = {
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
    borderColor: colors.outlineVariant,
  };

  function openMenu(): void {
    // The keyboard of the field beside the button would cover the options.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function renderOption(option: { value: Value; label: string }) {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          closeMenu();
          onChange(option.value);
        }}
        style={styles.option}
      >
        <Text variant={isSelected ? "strong" : "body"} style={styles.optionLabel}>
          {option.label}
        </Text>
        {isSelected && <Icon name="check" size={20} color="primary" />}
      </Touchable>
    );
  }

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={openMenu}
        style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
      >
        <Icon name={icon} size={20} color="onSurface" />
        <Text variant="section" maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      </Touchable>
      {/* A Menu that opens during its own closing animation stays hidden, so each is mounted anew. */}
      {isOpen && (
        <View style={styles.belowButton}>
          <Menu
            visible
            anchor={<View style={styles.anchor} />}
            anchorPosition="bottom"
            overlayAccessibilityLabel={t("common.close")}
            onDismiss={closeMenu}
            contentStyle={[styles.menu, menuColors]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
              {options.map(renderOption)}
            </ScrollView>
          </Menu>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingStart: 12,
    paddingEnd: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  belowButton: { position: "absolute", top: "100%", start: 0, end: 0 },
  anchor: { height: 4 },
  menu: { borderRadius: 16, borderWidth: StyleSheet.hairlineWidth },
  option: {
    minWidth: 168,
    maxWidth: 280,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 16,
    paddingHorizontal: 16,
  },
  optionLabel: { flexShrink: 1 },
});
