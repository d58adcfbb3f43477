import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { Modal, StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ResumableZoom } from "react-native-zoom-toolkit";

import { IconButton } from "@/components/IconButton";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

const MAX_ZOOM = 4;

type PhotoViewerProps = { photoUri: string; label: string; onClose: () => void };

export function PhotoViewer({ photoUri, label, onClose }: PhotoViewerProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android, a Modal is outside the gesture root of the app. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <ResumableZoom maxScale={MAX_ZOOM}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri: photoUri }}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            style={{ width, height }}
          />
        </ResumableZoom>
        <IconButton
          icon="close"
          color="onSummary"
          label={t("common.close")}
          onPress={onClose}
          style={[styles.close, { top: insets.top + 8, backgroundColor: colors.backdrop }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, close: { position: "absolute", start: 12 } });
