import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";

type SectionProps = PropsWithChildren<{ title: string }>;

export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 }, title: { marginHorizontal: 4 } });
