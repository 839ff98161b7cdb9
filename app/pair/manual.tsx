import { useLocalSearchParams } from 'expo-router';

import { ManualEntryForm } from '@/components/pairing/manual-entry-form';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useRepairedServer } from '@/hooks/use-pairing';

export default function ManualEntryRoute() {
  const server = useRepairedServer(useLocalSearchParams<{ serverId?: string }>().serverId);
  return (
    <Screen title="Enter details" subtitle={server?.name} parentRoute="/">
      <ScrollBody>
        <ManualEntryForm repairedServer={server} />
      </ScrollBody>
    </Screen>
  );
}
