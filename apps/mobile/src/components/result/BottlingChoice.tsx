import { ScrollView, StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Match } from "@/lib/api/types";
import { MIN_TOUCH_SIZE } from "@/lib/theme/theme";

type BottlingChoiceProps = {
  options: Match[];
  selectedMatch: Match;
  onChoose: (match: Match) => void;
};

/** The eras or batches of one whisky, which a front label often cannot tell apart. */
export function BottlingChoice({ options, selectedMatch, onChoose }: BottlingChoiceProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  return (
    <Card>
      <View>
        <Text variant="strong" role="heading">
          {t("result.whichBottling")}
        </Text>
        <Text variant="secondary">{t("result.whichBottlingHint")}</Text>
      </View>
      {/* One scrolling row keeps the price in view however many options there are. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t("result.whichBottling")}
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {options.map((option) => {
          const isSelected = option === selectedMatch;
          const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
          return (
            <Touchable
              key={option.catalogId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChoose(option)}
              style={[styles.option, { backgroundColor }]}
            >
              <Text variant="section" color={isSelected ? "onPrimary" : "onSurface"}>
                {option.bottling ?? t("result.standardRelease")}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -16, marginTop: 2 },
  options: { gap: 8, paddingHorizontal: 16 },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: 16,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
