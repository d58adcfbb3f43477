import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

/** Holds back every way of leaving the screen while `hasChanges`, until the user confirms. */
export function useDiscardConfirmation(hasChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(null),
    /** Call once the changes are saved, before navigating. */
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
