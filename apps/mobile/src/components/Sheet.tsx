import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, useEffect, useRef } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";
import { useRegisterModal } from "@/hooks/use-register-modal";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

// The library's own backdrop, background and handle have English accessibility labels.

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useLocalizer();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.cancel")}
      accessibilityHint={t("common.close")}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const backgroundColor = useAppTheme().colors.surface;
  return <View style={[style, styles.background, { backgroundColor }]} />;
}

function Handle() {
  const backgroundColor = useAppTheme().colors.outline;
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor }]} />
    </View>
  );
}

/** Keeps VoiceOver inside the sheet; `aria-modal` hides only the siblings of its view. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

type SheetProps = PropsWithChildren<{ title: string; subtitle: string; onClose: () => void }>;

/**
 * A bottom sheet that opens when it mounts; unmount it in `onClose`. Each opening is a new
 * instance because a BottomSheetModal that was dismissed twice ignores `present()`.
 */
export function Sheet({ title, subtitle, onClose, children }: SheetProps) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const dismissSheet = () => modalRef.current?.dismiss();
  useRegisterModal(true);

  useEffect(() => {
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      containerComponent={ModalContainer}
      handleComponent={Handle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          onAccessibilityEscape={dismissSheet}
          style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Text variant="secondary">{subtitle}</Text>
            </View>
            <IconButton
              icon="close"
              label={t("common.close")}
              onPress={dismissSheet}
              style={styles.closeButton}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "box-none" },
  background: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: { alignItems: "center", paddingTop: 10, paddingBottom: 6 },
  handleBar: { width: 36, height: 4, borderRadius: 2 },
  content: { gap: 16, paddingHorizontal: 20, paddingTop: 8 },
  header: { flexDirection: "row" },
  titles: { flex: 1, gap: 2 },
  closeButton: { marginTop: -6, marginEnd: -10 },
});
