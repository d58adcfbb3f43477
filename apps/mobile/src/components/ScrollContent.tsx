import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { SCREEN_MARGIN } from "@/lib/theme/theme";

// Leaves room for the counter or error below the focused field.
const KEYBOARD_OFFSET = 56;

/** A screen's scrolling column. It keeps the focused field above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 16, padding: SCREEN_MARGIN } });
