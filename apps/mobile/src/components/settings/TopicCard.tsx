import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { useIsNarrow } from "@/hooks/use-is-narrow";

/** `children` are the topic's controls. */
type TopicCardProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

export function TopicCard({ icon, title, message, children }: TopicCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isNarrow && <IconCircle name={icon} />}
        <View style={styles.texts}>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  header: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  texts: { flex: 1, gap: 2 },
});
