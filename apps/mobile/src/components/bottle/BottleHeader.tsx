import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import type { BottleIdentity } from "@/lib/collection/bottle";
import { getBottleSubtitle } from "@/lib/collection/bottle-name";

import { BottleThumbnail } from "./BottleThumbnail";

const THUMBNAIL_WIDTH = 92;
const MAX_LARGE_NAME_LENGTH = 22;

type BottleHeaderProps = {
  identity: BottleIdentity;
  photoUri: string | null;
  badge?: ReactNode;
  onPhotoPress?: () => void;
};

export function BottleHeader({ identity, photoUri, badge, onPhotoPress }: BottleHeaderProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isNarrow = useIsNarrow();
  const { distillery, expression } = identity;
  const name = expression || distillery;
  const thumbnail = <BottleThumbnail photoUri={photoUri} width={THUMBNAIL_WIDTH} />;

  return (
    <View style={isNarrow ? styles.column : styles.row}>
      {onPhotoPress && photoUri ? (
        <Touchable aria-label={t("bottleDetails.viewPhoto")} onPress={onPhotoPress}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <View style={isNarrow ? styles.stackedTexts : styles.texts}>
        {expression !== "" && (
          <Text variant="overline" color="primary">
            {distillery}
          </Text>
        )}
        <Text
          variant="bottleName"
          role="heading"
          style={name.length > MAX_LARGE_NAME_LENGTH && styles.longName}
        >
          {name}
        </Text>
        <Text variant="secondary">{getBottleSubtitle(identity, localizer)}</Text>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 16 },
  column: { alignItems: "flex-start", gap: 12 },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: "stretch" },
  longName: { fontSize: 21, lineHeight: 26 },
  badge: { marginTop: 8 },
});
