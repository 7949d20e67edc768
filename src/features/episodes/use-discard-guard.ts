import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { closeScreen } from '@/components/ui/close-button';
import type { Confirmation } from '@/components/ui/use-confirmation';

/**
 * Asks before the screen is removed with unsaved changes, by the close button, the iOS swipe or
 * Android's Back. `closeEditor` closes the screen without asking.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  requestConfirmation: Confirmation['requestConfirmation'],
): { isClosing: boolean; closeEditor(): void } {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message: "What you changed here hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Navigation waits for the render that disables the guard.
  useEffect(() => {
    if (isClosing) closeScreen();
  }, [isClosing]);

  return { isClosing, closeEditor: () => setIsClosing(true) };
}
