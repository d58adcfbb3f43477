import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";

import { ModalBackground } from "@/components/app/ModalBackground";
import { Toast } from "@/components/app/Toast";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDailyValuePoint } from "@/hooks/use-daily-value-point";
import { useLayoutDirection } from "@/hooks/use-layout-direction";

export { UnexpectedError as ErrorBoundary } from "@/components/app/UnexpectedError";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const theme = useAppTheme();
  useLayoutDirection();
  useDailyValuePoint();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={theme}>
          <BottomSheetModalProvider>
            <ModalBackground>
              <Stack
                screenOptions={{
                  headerShown: false,
                  contentStyle: { backgroundColor: theme.colors.background },
                }}
              >
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
              </Stack>
            </ModalBackground>
          </BottomSheetModalProvider>
          <Toast />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
