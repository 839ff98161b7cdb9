import { useLocalSearchParams } from 'expo-router';

import { Scanner } from '@/components/pairing/scanner';
import { Screen } from '@/components/ui/screen';
import { useRepairedServer } from '@/hooks/use-pairing';

export default function ScannerRoute() {
  const server = useRepairedServer(useLocalSearchParams<{ serverId?: string }>().serverId);
  return (
    <Screen title={server ? 'Re-pair' : 'Pair a server'} subtitle={server?.name} parentRoute="/">
      <Scanner repairedServer={server} />
    </Screen>
  );
}
