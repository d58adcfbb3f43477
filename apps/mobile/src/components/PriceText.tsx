import { useWindowDimensions } from "react-native";

import { useAppTheme } from "@/hooks/use-app-theme";
import type { ColorName } from "@/lib/theme/theme";

import { Text } from "./Text";

const MAX_FONT_SCALE = 1.2;
// The screen margins and the padding of the widest card.
const HORIZONTAL_INSET = 72;
// An upper bound on the mean advance of a price's characters in Fraunces, in em.
const CHARACTER_WIDTH = 0.6;

type PriceTextProps = { children: string; color?: ColorName };

/** A screen's main price on one line. A long amount gets a smaller font instead of an ellipsis. */
export function PriceText({ children, color }: PriceTextProps) {
  const { fontSize, lineHeight } = useAppTheme().typography.price;
  const { width, fontScale } = useWindowDimensions();
  const estimatedWidth = children.length * CHARACTER_WIDTH * fontSize!;
  const scale = Math.min(fontScale, MAX_FONT_SCALE, (width - HORIZONTAL_INSET) / estimatedWidth);

  return (
    <Text
      variant="price"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      adjustsFontSizeToFit
      style={{ maxWidth: "100%", fontSize: fontSize! * scale, lineHeight: lineHeight! * scale }}
    >
      {children}
    </Text>
  );
}
