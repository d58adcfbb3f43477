import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

// Below this height, the large icon would push the buttons off the screen.
const COMPACT_WINDOW_HEIGHT = 640;

/** `children` are the buttons that say what to do next. */
type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; message?: string }>;

/** The empty and error state of a whole screen. Its parent must scroll. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconCircle name={icon} size={isCompact ? 56 : 112} />
      <Text variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 16 },
  compact: { paddingVertical: 0 },
  title: { marginTop: 12 },
  actions: { minWidth: 230, gap: 8, marginTop: 12 },
});
