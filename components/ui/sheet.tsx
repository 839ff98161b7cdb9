import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

import { IconOnlyButton } from './icon-only-button';
import { Text } from './text';

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-3xl border-t border-line bg-screen" />;
}

function SheetHandle() {
  return <View className="mt-2.5 h-1 w-9 self-center rounded-full bg-control" />;
}

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Rendered in a portal, outside the navigator: route hooks do not work in it. */
  children: ReactNode;
}

function SheetModal({ isOpen, title, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.close();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClose}
      topInset={insets.top + 24}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          className="w-full max-w-3xl gap-4 self-center px-4"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="-mb-2 -mr-2 flex-row items-center">
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="flex-1"
            >
              {title}
            </Text>
            <IconOnlyButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Mounts the modal when it first opens, and keeps it mounted for its closing animation. */
export function Sheet(props: SheetProps) {
  const [hasOpened, setHasOpened] = useState(props.isOpen);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  return hasOpened && <SheetModal {...props} />;
}
