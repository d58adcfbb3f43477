import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/hooks/use-is-narrow";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  subtitle?: string;
  value?: string;
  /** A decoration, which gives its width to the text at large font sizes. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={22} />,
  isDisabled,
}: ListRowProps) {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {!isNarrow && leading}
      <View style={styles.titles}>
        <Text variant={subtitle ? "strong" : "body"}>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {value && isNarrow ? <Text variant="secondary">{value}</Text> : null}
      </View>
      {value && !isNarrow ? (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  const rowStyle = [styles.row, isNarrow && styles.narrowRow];

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[rowStyle, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 },
  narrowRow: { gap: 2 },
  titles: { flex: 1 },
  value: { maxWidth: "45%" },
  disabled: { opacity: 0.38 },
});
