import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

type PhotoViewerProps = { photoUri: string; label: string; onClose: () => void };

export function PhotoViewer({ photoUri, label, onClose }: PhotoViewerProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Image
          accessible
          alt={label}
          source={{ uri: photoUri }}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.fill}
        />
        <IconButton
          icon="close"
          color="onSummary"
          label={t("common.close")}
          onPress={onClose}
          style={[styles.close, { top: insets.top + 8, backgroundColor: colors.backdrop }]}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, close: { position: "absolute", start: 12 } });
