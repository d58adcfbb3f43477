import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { Text } from "@/components/Text";
import { useAppStore } from "@/hooks/use-stores";

const TOAST_DURATION_MS = 5000;

export function Toast() {
  const { message, dismissToast } = useAppStore("toast", (state) => state);

  useEffect(() => {
    // Snackbar announces itself through a live region, which iOS lacks.
    if (message !== null && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={dismissToast}
      style={styles.toast}
    >
      <Text color="inverseOnSurface">{message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The margin clears the tab bar and the footer buttons.
  toast: { marginBottom: 80, marginHorizontal: 12, borderRadius: 12 },
});
