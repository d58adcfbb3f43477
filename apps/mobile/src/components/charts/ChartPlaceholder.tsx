import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";

type ChartPlaceholderProps = PropsWithChildren<{ icon: IconName; title: string; message?: string }>;

/** Takes a chart's position in its card while there is nothing to draw. */
export function ChartPlaceholder({ icon, title, message, children }: ChartPlaceholderProps) {
  return (
    <View style={styles.placeholder}>
      <IconCircle name={icon} size={52} />
      <Text variant="medium" isCentered>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 8 },
});
