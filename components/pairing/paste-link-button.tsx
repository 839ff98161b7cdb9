import { getStringAsync } from 'expo-clipboard';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { openPairConfirm } from '@/hooks/use-pairing';
import { postToast } from '@/store/toast-store';
import type { Server } from '@/types/server';
import { isPairingText, readPairingText } from '@/utils/pairing-text';

export function PasteLinkButton({ repairedServer }: { repairedServer: Server | undefined }) {
  const paste = useAsyncAction(async () => {
    const text = await getStringAsync();
    const result = readPairingText(text);
    if (result.ok) return openPairConfirm(result, repairedServer);
    postToast(isPairingText(text) ? result.message : 'Copy a pairing link first.', 'danger');
  }, 'Nightjar could not read the clipboard.');

  return (
    <Button
      label="Paste a pairing link"
      variant="link"
      icon="clipboard-outline"
      onPress={paste.run}
    />
  );
}
