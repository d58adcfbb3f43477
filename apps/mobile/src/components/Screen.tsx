import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "@/hooks/use-app-theme";
import { useGoBack } from "@/hooks/use-go-back";
import { useLocalizer } from "@/hooks/use-localizer";
import { MAX_PINNED_FONT_SCALE, SCREEN_MARGIN } from "@/lib/theme/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type ScreenProps = PropsWithChildren<{
  title: string;
  /** A tab has a large title and no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Buttons pinned below the content. */
  footer?: ReactNode;
}>;

export function Screen({ title, isTab = false, actions, footer, children }: ScreenProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.header, barStyle, { paddingTop: insets.top + 6 }]}>
        {!isTab && (
          <IconButton
            icon="arrow-left"
            color="onSurface"
            label={t("common.back")}
            onPress={goBack}
          />
        )}
        <Text
          variant={isTab ? "title" : "heading"}
          role="heading"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </Text>
        {actions}
      </View>
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, barStyle, { paddingBottom: bottomInset + 12 }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 6,
    paddingBottom: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1, marginEnd: 6 },
  tabTitle: { marginStart: 10, marginVertical: 6 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
