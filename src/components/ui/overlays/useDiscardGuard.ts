import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useDialogs } from "./Dialog";

export function useConfirmDiscard(message = "What you entered hasn’t been saved."): () => Promise<boolean> {
  const { requestConfirmation } = useDialogs();
  return () =>
    requestConfirmation({
      title: "Discard changes?",
      message,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left by button, gesture or Android's back while `hasUnsavedChanges`.
 * Returns a function that disables the guard, for leaving after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, message?: string): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(message);
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
