import { useWindowDimensions } from "react-native";

const MIN_TWO_COLUMN_WIDTH = 270;
// A character is about 10 points wide, and the second column may take 40% of the window.
const WIDTH_PER_CHARACTER = 25;

/**
 * True when the window, relative to the font size, has no room for two columns of text.
 * `trailingText` is the content of the second column, when it must stay on one line.
 */
export function useIsNarrow(trailingText = ""): boolean {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = Math.max(MIN_TWO_COLUMN_WIDTH, trailingText.length * WIDTH_PER_CHARACTER);
  return width / fontScale < minWidth;
}
