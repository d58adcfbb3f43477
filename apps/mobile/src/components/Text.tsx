import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import type { ColorName } from "@/lib/theme/theme";
import type { TextVariant } from "@/lib/theme/typography";

const MUTED_VARIANTS: TextVariant[] = ["secondary", "overline", "caption"];
// Display sizes are already large, so they follow the system font size only part of the way.
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  bottleName: 1.4,
  title: 1.4,
  heading: 1.5,
};

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({ variant = "body", color, isCentered, style, ...props }: TextProps) {
  const { colors, typography } = useAppTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? "onSurfaceVariant" : "onSurface";
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...props}
      style={[
        typography[variant],
        // React Native resolves "left" to the layout's start edge, whatever the text's script.
        { color: colors[color ?? defaultColor], textAlign: isCentered ? "center" : "left" },
        style,
      ]}
    />
  );
}
