import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationModal } from '@/components/ui/confirmation-modal';

/** Asks before the user leaves a form with unsaved text. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && isFocused, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationModal
      isOpen={blockedAction !== null}
      title="Discard what you entered?"
      message="It has not been saved."
      actionLabel="Discard"
      dismissLabel="Keep editing"
      isDestructive
      onAccept={() => blockedAction && navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
