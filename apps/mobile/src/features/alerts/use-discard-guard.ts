import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

interface DiscardGuard {
  /** True while the user is being asked. */
  isAsking: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Calls `navigate` without asking, as after a save. */
  leaveScreen: (navigate: () => void) => void;
}

/** Holds back every way of leaving the screen, Android's back button and the iOS swipe included. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, ({ repeat }) => {
    Keyboard.dismiss();
    setBlockedNavigation({ repeat });
  });

  return {
    isAsking: blockedNavigation !== null,
    discardChanges() {
      setIsLeaving(true);
      setBlockedNavigation(null);
      blockedNavigation?.repeat();
    },
    keepEditing: () => setBlockedNavigation(null),
    leaveScreen(navigate) {
      setIsLeaving(true);
      disablePrevention();
      navigate();
    },
  };
}
