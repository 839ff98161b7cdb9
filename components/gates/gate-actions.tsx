import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmationModal } from '@/components/ui/confirmation-modal';
import { DenialNote } from '@/components/ui/denial-note';
import { useServices } from '@/contexts/services-context';
import { useActionDenial } from '@/hooks/use-action-denial';
import { postToast } from '@/store/toast-store';
import { decideGate } from '@/sync/gates/decide-gate';
import { pollServer } from '@/sync/polling/poll-server';
import type { Server } from '@/types/server';
import type { GateDecision, GateReference } from '@/types/workflow';
import { getGateId } from '@/utils/workflows/gates';

interface GateActionsProps {
  server: Server;
  gate: GateReference;
}

function useGateDecision({ server, gate }: GateActionsProps) {
  const services = useServices();
  const { mutate, isPending, variables, data } = useMutation({
    async mutationFn(decision: GateDecision) {
      const result = await decideGate(services, server.id, gate, decision);
      void pollServer(services, server.id);
      if (result.outcome === 'not_sent' || result.outcome === 'unconfirmed') return result;
      // A closed gate unmounts these buttons, so its result goes into a toast.
      postToast(
        `${result.title}. ${result.message}`,
        result.outcome === 'done' ? 'success' : 'info',
      );
      return null;
    },
  });
  return { sendDecision: mutate, pendingDecision: isPending ? variables : null, failure: data };
}

function DecisionButtons({ server, gate }: GateActionsProps) {
  const denial = useActionDenial(server, 'approve');
  const { sendDecision, pendingDecision, failure } = useGateDecision({ server, gate });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View className="gap-2">
      {failure && (
        <Banner
          tone={failure.outcome === 'not_sent' ? 'danger' : 'warning'}
          title={failure.title}
          message={failure.message}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Reject"
          variant="destructive"
          className="grow"
          isDisabled={denial !== null || pendingDecision === 'approve'}
          isLoading={pendingDecision === 'reject'}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label="Approve"
          icon="checkmark"
          className="grow-[2]"
          isDisabled={denial !== null || pendingDecision === 'reject'}
          isLoading={pendingDecision === 'approve'}
          onPress={() => sendDecision('approve')}
        />
      </View>
      <DenialNote denial={denial} />
      <ConfirmationModal
        isOpen={isConfirming}
        isDestructive
        title={`Reject ${gate.taskKey}?`}
        message={`This run of ${gate.workflowName} will not pass the gate. A decision cannot be changed.`}
        actionLabel="Reject gate"
        onAccept={() => sendDecision('reject')}
        onDismiss={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** The key keeps an open confirmation from moving to another gate when a list recycles the row. */
export function GateActions({ server, gate }: GateActionsProps) {
  return <DecisionButtons key={`${server.id}/${getGateId(gate)}`} server={server} gate={gate} />;
}
