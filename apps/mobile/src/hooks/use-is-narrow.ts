import { useWindowDimensions } from "react-native";

const MIN_TWO_COLUMN_WIDTH = 270;

/** True when the window, relative to the font size, has no room for two columns of text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
