import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useAppStore } from "@/hooks/use-stores";

/** Hides `children` from TalkBack while a modal covers them. `aria-modal` works only on iOS. */
export function ModalBackground({ children }: PropsWithChildren) {
  const isCovered = useAppStore("modals", (state) => state.openCount > 0);
  return (
    <View
      // Otherwise the native view is created on the first change, which reparents the screens.
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
