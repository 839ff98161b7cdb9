import { useState } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { ConfirmationModal } from '@/components/ui/confirmation-modal';
import { DenialNote } from '@/components/ui/denial-note';
import { useActionDenial } from '@/hooks/use-action-denial';
import { useJobActions } from '@/hooks/use-job-actions';
import { useClustersStore } from '@/store/clusters-store';
import { getNameDenial } from '@/sync/job-actions/action-errors';
import { DISABLED_JOB_MESSAGE } from '@/sync/job-actions/start-job';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import {
  type ActionConfirmation,
  getActionConfirmation,
  type JobAction,
} from '@/utils/jobs/action-confirmation';

import { PauseSheet } from './pause-sheet';

const QUICK_PAUSE = { durationSeconds: 3600, note: '' };

interface PendingAction extends ActionConfirmation {
  isDestructive: boolean;
  onAccept: () => void;
}

interface JobActionsProps {
  server: Server;
  job: Job;
  /** At most two buttons: Pause lasts an hour without a sheet, and Cancel run replaces Run now. */
  isCompact?: boolean;
}

export function JobActions({ server, job, isCompact = false }: JobActionsProps) {
  const { start, cancel, pause, resume } = useJobActions(server, job);
  const denial = useActionDenial(server, 'control') ?? getNameDenial(job);
  const nodeName = useClustersStore((clusters) => clusters[server.id]?.selfName) ?? server.name;
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const [pending, setPending] = useState<PendingAction | null>(null);
  const startDenial = denial ?? (job.isEnabled ? null : DISABLED_JOB_MESSAGE);
  const canPreviewPause = server.isDemo && !isCompact;

  function requestAction(action: JobAction, onAccept: () => void): void {
    const confirmation = getActionConfirmation(action, job, nodeName);
    if (confirmation) setPending({ ...confirmation, isDestructive: action === 'cancel', onAccept });
    else onAccept();
  }

  function startPause(): void {
    if (isCompact) pause.run(QUICK_PAUSE);
    else setIsPauseSheetOpen(true);
  }

  const buttonProps = {
    variant: 'secondary',
    className: 'grow',
    isDisabled: denial !== null,
  } as const;
  return (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2">
        {!(isCompact && job.isRunning) && (
          <Button
            label="Run now"
            icon={job.isRunning ? undefined : 'play'}
            variant={job.isRunning ? 'secondary' : 'primary'}
            className="grow"
            isDisabled={startDenial !== null}
            isLoading={start.isPending}
            onPress={() => requestAction('start', start.run)}
          />
        )}
        {job.pause ? (
          <Button
            {...buttonProps}
            label="Resume"
            isLoading={resume.isPending}
            onPress={() => requestAction('resume', resume.run)}
          />
        ) : (
          <Button
            {...buttonProps}
            label={isCompact ? 'Pause 1 h' : 'Pause'}
            isDisabled={denial !== null && !canPreviewPause}
            isLoading={pause.isPending}
            onPress={() => requestAction('pause', startPause)}
          />
        )}
        {job.isRunning && (
          <Button
            {...buttonProps}
            label="Cancel run"
            variant="destructive"
            isLoading={cancel.isPending}
            onPress={() => requestAction('cancel', cancel.run)}
          />
        )}
      </View>
      <DenialNote denial={startDenial} />

      <PauseSheet
        isOpen={isPauseSheetOpen}
        serverId={server.id}
        denial={denial}
        onPause={pause.run}
        onClose={() => setIsPauseSheetOpen(false)}
      />
      {pending && (
        <ConfirmationModal
          {...pending}
          isOpen
          dismissLabel="Not now"
          onDismiss={() => setPending(null)}
        />
      )}
    </BottomBar>
  );
}
