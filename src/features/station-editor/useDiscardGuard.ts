import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** While `isDirty`, blocks any navigation that would close the screen until it is confirmed. */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isDisabledRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    isConfirming: pendingAction !== null,
    cancelDiscard: () => setPendingAction(null),
    confirmDiscard: () => {
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
