import { setStringAsync } from 'expo-clipboard';

import { postToast } from '@/store/toast-store';

import { useAsyncAction } from './use-async-action';

/** Returns a function that copies text to the clipboard and then shows `successMessage`. */
export function useCopyText(successMessage: string): (text: string) => void {
  const copy = useAsyncAction(async (text: string) => {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
    postToast(successMessage);
  }, 'Could not copy that.');
  return copy.run;
}
