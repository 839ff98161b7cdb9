import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';

import { useServices } from '@/contexts/services-context';
import { postToast } from '@/store/toast-store';
import { pollServer } from '@/sync/polling/poll-server';
import type { StartRunResult } from '@/sync/workflows/start-run';
import { getWorkflowRunRoute } from '@/utils/routes';

type StartRequest = () => Promise<StartRunResult>;

/** Tracks a request that starts a run, and replaces the screen with the new run. */
export function useStartWorkflowRun(serverId: string, workflowName: string, onStart: () => void) {
  const services = useServices();
  // Form validation is asynchronous, so a double tap can submit twice before `isPending` renders.
  const isSendingRef = useRef(false);
  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: (sendRequest: StartRequest) => sendRequest(),
    onSettled(result) {
      isSendingRef.current = false;
      if (result?.outcome === 'started') postToast(`Started ${workflowName}`);
      void pollServer(services, serverId);
    },
  });

  function openRun(result: StartRunResult): void {
    if (result.outcome !== 'started') return;
    onStart();
    router.replace(getWorkflowRunRoute(serverId, workflowName, result.runKey));
  }

  function startRun(sendRequest: StartRequest): void {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    mutate(sendRequest, { onSuccess: openRun });
  }

  const failure = data && data.outcome !== 'started' ? data : null;
  return { startRun, isPending, failure, clearFailure: reset };
}
