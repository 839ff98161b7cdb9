import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DenialNote } from '@/components/ui/denial-note';
import { useActionDenial } from '@/hooks/use-action-denial';
import type { StartRunResult } from '@/sync/workflows/start-run';
import type { Server } from '@/types/server';

const FAILURE_APPEARANCES = {
  not_started: { tone: 'danger', title: 'Not started' },
  unconfirmed: { tone: 'warning', title: 'Not confirmed' },
} as const;

interface StartRunButtonProps {
  server: Server;
  label: string;
  isPending: boolean;
  failure: Exclude<StartRunResult, { outcome: 'started' }> | null;
  onPress: () => void;
}

/** The confirming button of a sheet, with the last failure and the reason if it is disabled. */
export function StartRunButton({
  server,
  label,
  isPending,
  failure,
  onPress,
}: StartRunButtonProps) {
  const denial = useActionDenial(server, 'control');
  return (
    <View className="gap-2">
      {failure && <Banner {...FAILURE_APPEARANCES[failure.outcome]} message={failure.message} />}
      <Button label={label} isLoading={isPending} isDisabled={denial !== null} onPress={onPress} />
      <DenialNote denial={denial} />
    </View>
  );
}
