import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

// On a phone, Text with `textAlign: "left"` aligns to the start edge of its parent's layout.
const START_ALIGNED_TEXT_CSS = `
  button { text-align: start; }
  [style*="text-align: left"]:not(input, textarea) { text-align: -webkit-match-parent !important; }
`;

/** Lays out the browser preview in the document's direction, as a phone does. */
export function BrowserFrame({ children }: PropsWithChildren) {
  // react-native-web resolves start and end styles from `dir`, which React Native's types lack.
  const directionProps = { dir: document.dir };
  return (
    <View {...directionProps} style={styles.frame}>
      <style>{START_ALIGNED_TEXT_CSS}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
