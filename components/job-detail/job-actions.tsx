import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationModal } from '@/components/ui/confirmation-modal';
import { Text } from '@/components/ui/text';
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
  /** Adds a button that pauses for an hour in one tap. */
  hasQuickPause?: boolean;
}

export function JobActions({ server, job, hasQuickPause = false }: JobActionsProps) {
  const { start, cancel, pause, resume } = useJobActions(server, job);
  const denial = useActionDenial(server, 'control') ?? getNameDenial(job);
  const nodeName = useClustersStore((clusters) => clusters[server.id]?.selfName) ?? server.name;
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const [pending, setPending] = useState<PendingAction | null>(null);
  const startDenial = denial ?? (job.isEnabled ? null : DISABLED_JOB_MESSAGE);

  function requestAction(action: JobAction, onAccept: () => void): void {
    const confirmation = getActionConfirmation(action, job, nodeName);
    if (confirmation) setPending({ ...confirmation, isDestructive: action === 'cancel', onAccept });
    else onAccept();
  }

  const buttonProps = {
    variant: 'secondary',
    className: 'grow',
    isDisabled: denial !== null,
  } as const;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Run now"
          icon="play"
          className="grow"
          isDisabled={startDenial !== null}
          isLoading={start.isPending}
          onPress={() => requestAction('start', start.run)}
        />
        {hasQuickPause && !job.pause && (
          <Button
            {...buttonProps}
            label="Pause 1 h"
            isLoading={pause.isPending}
            onPress={() => requestAction('pause', () => pause.run(QUICK_PAUSE))}
          />
        )}
        {job.pause ? (
          <Button
            {...buttonProps}
            label="Resume"
            icon="refresh"
            isLoading={resume.isPending}
            onPress={() => requestAction('resume', resume.run)}
          />
        ) : (
          <Button
            {...buttonProps}
            label="Pause…"
            accessibilityLabel="Pause"
            icon={hasQuickPause ? undefined : 'pause'}
            isLoading={pause.isPending}
            onPress={() => requestAction('pause', () => setIsPauseSheetOpen(true))}
          />
        )}
        {job.isRunning && (
          <Button
            {...buttonProps}
            label="Cancel run"
            icon="stop"
            variant="destructive"
            isLoading={cancel.isPending}
            onPress={() => requestAction('cancel', cancel.run)}
          />
        )}
      </View>
      {startDenial !== null && (
        <Text variant="detail" color="muted">
          {startDenial}
        </Text>
      )}

      <PauseSheet
        isOpen={isPauseSheetOpen}
        serverId={server.id}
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
    </View>
  );
}
