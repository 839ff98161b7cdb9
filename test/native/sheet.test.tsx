import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';

// Metro bundles the source. In the CommonJS build, worklets capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.useFakeTimers();

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function NoteSheet({ isOpen, onChangeText = noop }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <BottomSheetModalProvider>
        <Sheet isOpen={isOpen} title="Pause" onClose={noop}>
          <TextField isInSheet label="Note" onChangeText={onChangeText} />
        </Sheet>
      </BottomSheetModalProvider>
    </SafeAreaInsetsContext>
  );
}

test('a sheet that was mounted closed appears when it opens', async () => {
  render(<NoteSheet isOpen={false} />);

  screen.rerender(<NoteSheet isOpen />);

  expect(await screen.findByText('Pause')).toBeOnTheScreen();
});

test('a field in a sheet reports typed text', async () => {
  const onChangeText = jest.fn();
  render(<NoteSheet isOpen onChangeText={onChangeText} />);

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Maintenance');

  expect(onChangeText).toHaveBeenCalledWith('Maintenance');
});
