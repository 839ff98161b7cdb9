import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';

import { Button } from './button';
import { Text } from './text';

interface ConfirmationModalProps {
  isOpen: boolean;
  title: string;
  message: string;
  actionLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  onAccept: () => void;
  onDismiss: () => void;
}

/** Calls `onDismiss` for either button, before `onAccept`. */
export function ConfirmationModal({
  isOpen,
  title,
  message,
  actionLabel,
  dismissLabel = 'Cancel',
  isDestructive = false,
  onAccept,
  onDismiss,
}: ConfirmationModalProps) {
  // Unmounting skips the exit animation, during which a second tap would repeat the action.
  if (!isOpen) return null;

  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={150}
      statusBarTranslucent
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
    >
      <View className="max-h-[90%] w-full max-w-sm self-center rounded-3xl border border-line bg-screen">
        <ScrollView contentContainerClassName="gap-3 p-6">
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="mb-3 text-center">
            {message}
          </Text>
          <Button
            label={actionLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => {
              onDismiss();
              onAccept();
            }}
          />
          <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
        </ScrollView>
      </View>
    </Modal>
  );
}
