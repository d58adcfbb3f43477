import type { PropsWithChildren, RefObject } from "react";
import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { SCREEN_MARGIN } from "@/lib/theme/theme";

// Leaves room for the counter or error below the focused field.
const KEYBOARD_OFFSET = 56;

type ScrollContentProps = PropsWithChildren<{ ref?: RefObject<KeyboardAwareScrollViewRef | null> }>;

/** A screen's scrolling column. It keeps the focused field above the keyboard. */
export function ScrollContent({ ref, children }: ScrollContentProps) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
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
