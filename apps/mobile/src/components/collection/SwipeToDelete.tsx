import {
  memo,
  type PropsWithChildren,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components/Icon";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useLocalizer } from "@/hooks/use-localizer";

const DELETE_THRESHOLD = 88;
const SPRING_OPTIONS = { mass: 1, stiffness: 1400 };

const DeleteAction = memo(function DeleteAction() {
  const backgroundColor = useAppTheme().colors.error;
  return (
    <View style={[styles.action, { backgroundColor }]}>
      <Icon name="trash-can-outline" color="onError" />
    </View>
  );
});

type SwipeToDeleteProps = PropsWithChildren<{ itemId: string; onDelete: (itemId: string) => void }>;

/** Calls `onDelete` after a swipe towards the start edge. A list may recycle it for another item. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const { isRtl } = useLocalizer();
  const swipeable = useRef<SwipeableMethods>(null);
  // `reset` leaves an opened Swipeable intercepting taps, so each deletion mounts a new one.
  const [deletionCount, setDeletionCount] = useState(0);
  const itemIdRef = useRef(itemId);

  useLayoutEffect(() => {
    itemIdRef.current = itemId;
    swipeable.current?.reset();
  }, [itemId]);

  // Swipeable rebuilds its gestures and worklets when a callback changes, so none depends on `itemId`.
  const deleteItem = useCallback(() => {
    setDeletionCount((count) => count + 1);
    onDelete(itemIdRef.current);
  }, [onDelete]);
  const renderAction = useCallback(() => <DeleteAction />, []);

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
      onSwipeableOpen={deleteItem}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingHorizontal: 32 },
});
