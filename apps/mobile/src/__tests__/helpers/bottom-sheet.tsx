import { useImperativeHandle, useState } from "react";
import { Portal } from "react-native-paper";

export { ScrollView as BottomSheetScrollView } from "react-native";

/**
 * The real sheet closes through animations that do not run in Jest, and the library's own mock
 * renders its children while closed. This one renders them only between `present` and `dismiss`,
 * and repeats the real sheet's fault of ignoring `present` after a redundant `dismiss`.
 */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [status, setStatus] = useState("closed");
  useImperativeHandle(ref, () => ({
    present: () => setStatus((current) => (current === "stuck" ? current : "open")),
    dismiss: () => {
      setStatus(status === "open" ? "closed" : "stuck");
      if (status === "open") onDismiss();
    },
  }));
  return status === "open" ? <Portal>{children}</Portal> : null;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}
