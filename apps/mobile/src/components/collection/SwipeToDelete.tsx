import { type PropsWithChildren, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components/Icon";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

const DELETE_THRESHOLD = 88;
const SPRING_OPTIONS = { mass: 1, stiffness: 1400 };

type SwipeToDeleteProps = PropsWithChildren<{ itemId: string; onDelete: () => void }>;

/** Calls `onDelete` after a swipe towards the start edge. A list may recycle it for another item. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const { colors } = useAppTheme();
  const { isRtl } = useLocalizer();
  const swipeable = useRef<SwipeableMethods>(null);
  // `reset` leaves an opened Swipeable intercepting taps, so each deletion mounts a new one.
  const [deletionCount, setDeletionCount] = useState(0);

  useLayoutEffect(() => swipeable.current?.reset(), [itemId]);

  const renderAction = () => (
    <View style={[styles.action, { backgroundColor: colors.error }]}>
      <Icon name="trash-can-outline" color="onError" />
    </View>
  );

  return (
    <ReanimatedSwipeable
      key={deletionCount}
      ref={swipeable}
      // These props name physical sides in both layout directions.
      renderLeftActions={isRtl ? renderAction : undefined}
      renderRightActions={isRtl ? undefined : renderAction}
      // A side without an action can measure a fraction of a point wide, and would then open too.
      leftThreshold={isRtl ? DELETE_THRESHOLD : Infinity}
      rightThreshold={isRtl ? Infinity : DELETE_THRESHOLD}
      animationOptions={SPRING_OPTIONS}
      onSwipeableOpen={() => {
        setDeletionCount((count) => count + 1);
        onDelete();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingHorizontal: 32 },
});
