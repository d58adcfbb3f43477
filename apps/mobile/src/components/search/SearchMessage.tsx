import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";

type SearchMessageProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Smaller than EmptyState and aligned to the top, because the keyboard covers half the screen. */
export function SearchMessage({ icon, title, message, children }: SearchMessageProps) {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconCircle name={icon} size={64} />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 8, paddingTop: 12 },
  actions: { minWidth: 200, maxWidth: 300, gap: 8, marginTop: 8 },
});
