import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

const LINE_WIDTH = 3;
const CORNER_RADIUS = 16;
const CORNER_SIZE = 36;
// In a shorter area the corners would touch or cross.
const MIN_FRAME_HEIGHT = CORNER_SIZE * 2.5;

/** The hint and the four corners that show where the label goes. */
export function LabelGuide() {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const [isFrameVisible, setIsFrameVisible] = useState(true);
  return (
    <View style={styles.guide}>
      <View style={[styles.hint, { backgroundColor: colors.surface }]}>
        <Text variant="secondary" color="onSurface" maxFontSizeMultiplier={1.5} isCentered>
          {t("scan.hint")}
        </Text>
      </View>
      <View
        style={styles.frameArea}
        onLayout={({ nativeEvent }) =>
          setIsFrameVisible(nativeEvent.layout.height >= MIN_FRAME_HEIGHT)
        }
      >
        {isFrameVisible && (
          <View style={styles.frame}>
            {Object.entries(cornerStyles).map(([name, cornerStyle]) => (
              <View
                key={name}
                style={[styles.corner, cornerStyle, { borderColor: colors.amber }]}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, alignItems: "center", gap: 12, padding: 16 },
  hint: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: 18 },
  frameArea: { flex: 1, width: "78%", justifyContent: "center" },
  frame: { flex: 1, maxHeight: 320 },
  corner: { position: "absolute", width: CORNER_SIZE, height: CORNER_SIZE },
});

const top = { top: 0, borderTopWidth: LINE_WIDTH };
const bottom = { bottom: 0, borderBottomWidth: LINE_WIDTH };
const start = { start: 0, borderStartWidth: LINE_WIDTH };
const end = { end: 0, borderEndWidth: LINE_WIDTH };

const cornerStyles = StyleSheet.create({
  topStart: { ...top, ...start, borderTopStartRadius: CORNER_RADIUS },
  topEnd: { ...top, ...end, borderTopEndRadius: CORNER_RADIUS },
  bottomStart: { ...bottom, ...start, borderBottomStartRadius: CORNER_RADIUS },
  bottomEnd: { ...bottom, ...end, borderBottomEndRadius: CORNER_RADIUS },
});
