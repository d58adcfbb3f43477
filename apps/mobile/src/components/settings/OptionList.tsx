import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIsNarrow } from "@/hooks/use-is-narrow";

// At a larger scale, the longest word of a currency name exceeds a row in a 320-point window.
const MAX_FONT_SCALE = 1.75;

type Option<Value> = {
  value: Value;
  title: string;
  detail?: string;
  /** The language of `title`, when it differs from the app's. */
  language?: string;
};

type OptionListProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
};

/** A card of mutually exclusive options. */
export function OptionList<Value extends string>({
  label,
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const isNarrow = useIsNarrow();
  return (
    <Card hasRows>
      <View role="radiogroup" aria-label={label}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Fragment key={option.value}>
              {index > 0 && <Divider />}
              <Touchable
                role="radio"
                aria-checked={isSelected}
                accessibilityLanguage={option.language}
                onPress={() => onSelect(option.value)}
                style={styles.row}
              >
                <Icon
                  name={isSelected ? "check-circle" : "circle-outline"}
                  size={22}
                  color={isSelected ? "primary" : "outline"}
                />
                <View style={[styles.texts, !isNarrow && styles.inline]}>
                  <Text
                    variant={isSelected ? "strong" : "body"}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={!isNarrow && styles.texts}
                  >
                    {option.title}
                  </Text>
                  {option.detail ? (
                    <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                      {option.detail}
                    </Text>
                  ) : null}
                </View>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 },
  texts: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center", gap: 12 },
});
