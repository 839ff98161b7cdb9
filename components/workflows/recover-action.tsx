import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DenialNote } from '@/components/ui/denial-note';
import { LoadingState } from '@/components/ui/loading-state';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/contexts/services-context';
import { useActionDenial } from '@/hooks/use-action-denial';
import { useStartWorkflowRun } from '@/hooks/use-start-workflow-run';
import { fetchRecoveryPlan } from '@/services/daemon/workflow-actions';
import { getConnectionProblem } from '@/services/transport/request-error';
import { getDaemonClient } from '@/sync/daemon-clients';
import { recoverRun } from '@/sync/workflows/start-run';
import type { Server } from '@/types/server';
import type { WorkflowRun } from '@/types/workflow';
import { describeActionFailure } from '@/utils/actions/action-failure';
import type { TaskGroup } from '@/utils/workflows/task-groups';

import { RecoveryPreview } from './recovery-preview';
import { StartRunButton } from './start-run-button';

interface RecoverActionProps {
  server: Server;
  run: WorkflowRun;
  groups: TaskGroup[];
}

export function RecoverAction({ server, run, groups }: RecoverActionProps) {
  const services = useServices();
  const denial = useActionDenial(server, 'control');
  const previewDenial = server.isDemo ? null : denial;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const start = useStartWorkflowRun(server.id, run.summary.workflowName, closeSheet);
  // A query could refetch, and replace the plan between the user's reading and confirming it.
  const preview = useMutation({
    mutationFn: () => fetchRecoveryPlan(getDaemonClient(services, server), run.summary),
  });
  const plan = preview.data;

  function openPreview(): void {
    start.clearFailure();
    preview.mutate();
    setIsOpen(true);
  }

  return (
    <View className="gap-2">
      <Button
        label="Retry failed tasks"
        icon="refresh"
        isDisabled={previewDenial !== null}
        onPress={openPreview}
      />
      <DenialNote denial={previewDenial} />
      <Sheet isOpen={isOpen} title="Recover this run" onClose={closeSheet}>
        {preview.isPending && <LoadingState label="Checking what would run…" />}
        {preview.error && (
          <Banner
            tone="danger"
            title="Could not preview the recovery"
            message={describeActionFailure(getConnectionProblem(preview.error), 'control')}
          />
        )}
        {plan && <RecoveryPreview plan={plan} groups={groups} />}
        {plan && (
          <StartRunButton
            server={server}
            label={plan.hasConfigurationChanged ? 'Start with the changes' : 'Start recovery'}
            isPending={start.isPending}
            failure={start.failure}
            onPress={() => start.startRun(() => recoverRun(services, server, run, plan))}
          />
        )}
        {(preview.error ?? start.failure) && (
          <Button label="Preview again" variant="secondary" onPress={openPreview} />
        )}
      </Sheet>
    </View>
  );
}
