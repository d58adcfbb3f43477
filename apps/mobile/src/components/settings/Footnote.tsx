import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";

type FootnoteProps = { text: string };

/** Small print that lines up with the section headings. */
export function Footnote({ text }: FootnoteProps) {
  return (
    <Text variant="caption" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { marginHorizontal: 4 } });
