import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';

export const SheetTextInput = cssInterop(BottomSheetTextInput, { className: 'style' });
