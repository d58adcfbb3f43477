import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";

type ScanPanelProps = PropsWithChildren<{
  graphic: ReactNode;
  title: string;
  message?: string;
  /** Shown blurred behind the content; null while it is being prepared. */
  photoUri?: string | null;
}>;

/** A dark panel that covers the camera preview. `children` are its buttons. */
export function ScanPanel({ graphic, title, message, photoUri, children }: ScanPanelProps) {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.summaryEnd, colors.summaryStart]}
      style={StyleSheet.absoluteFill}
    >
      {photoUri !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.photoBackground]}>
          <Image
            source={photoUri}
            cachePolicy="none"
            blurRadius={12}
            transition={150}
            style={styles.photo}
          />
        </View>
      )}
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {graphic}
        <View aria-live="polite" style={styles.texts}>
          <Text variant="heading" role="heading" color="onSummary" isCentered>
            {title}
          </Text>
          {message ? (
            <Text color="onSummaryVariant" isCentered>
              {message}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{children}</View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  photoBackground: { backgroundColor: "#0D0906" },
  // Dim enough for the text to keep its contrast over a white label.
  photo: { flex: 1, opacity: 0.26 },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 16, padding: 20 },
  texts: { maxWidth: 320, gap: 8 },
  actions: { maxWidth: "100%", minWidth: 120, gap: 8 },
});
