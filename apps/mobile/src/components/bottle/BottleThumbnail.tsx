import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { useAppTheme } from "@/hooks/use-app-theme";

const HEIGHT_PER_WIDTH = 1.3;

type BottleThumbnailProps = { photoUri: string | null; width?: number };

/** A decorative photo. The icon behind it shows when there is none, or its file is missing. */
export function BottleThumbnail({ photoUri, width = 52 }: BottleThumbnailProps) {
  const backgroundColor = useAppTheme().colors.primaryContainer;
  const size = { width, height: width * HEIGHT_PER_WIDTH, borderRadius: 6 + width / 12 };
  return (
    <View aria-hidden style={[styles.frame, size, { backgroundColor }]}>
      <Icon name="bottle-wine-outline" size={width * 0.55} color="primary" />
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          // A disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
