import { useServices } from '@/contexts/services-context';
import type { PauseRequest } from '@/services/daemon/job-controls';
import { postToast, type ToastMessage } from '@/store/toast-store';
import { cancelJob, type ControlResult, pauseJob, resumeJob } from '@/sync/job-actions/control-job';
import { startJob, type StartResult } from '@/sync/job-actions/start-job';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';

import { useAsyncAction } from './use-async-action';

type ActionResult = StartResult | ControlResult;

const OUTCOME_TONES: Record<ActionResult['outcome'], ToastMessage['tone']> = {
  started: 'success',
  done: 'success',
  queued: 'info',
  not_started: 'info',
  unchanged: 'info',
  failed: 'danger',
};

function reportResult({ message, outcome }: ActionResult): void {
  postToast(message, OUTCOME_TONES[outcome]);
}

/** Each action is sent without a confirmation, and reports its result in a toast. */
export function useJobActions(server: Server, job: Job) {
  const services = useServices();
  return {
    start: useAsyncAction(() => startJob(services, server, job).then(reportResult)),
    cancel: useAsyncAction(() => cancelJob(services, server, job).then(reportResult)),
    resume: useAsyncAction(() => resumeJob(services, server, job).then(reportResult)),
    pause: useAsyncAction((request: PauseRequest) =>
      pauseJob(services, server, job, request).then(reportResult),
    ),
  };
}
