import { compact } from 'es-toolkit';

import type { Job } from '@/types/job';

export type JobAction = 'start' | 'cancel' | 'pause' | 'resume';

export interface ActionConfirmation {
  title: string;
  message: string;
  actionLabel: string;
}

const OVERLAP_WARNING =
  'Depending on the job’s settings, the server starts a second run, replaces the current one, or refuses.';

function getOwnerConfirmation(action: JobAction, job: Job, nodeName: string): ActionConfirmation {
  const owner = job.ownerPeerName;
  const { verb, effect } = {
    start: { verb: 'Run', effect: `The run would start there, not on ${owner}.` },
    cancel: { verb: 'Cancel', effect: `Only a run there is stopped. One on ${owner} goes on.` },
    pause: {
      verb: 'Pause',
      effect: `Unless the nodes share their state, ${owner} keeps running it.`,
    },
    resume: {
      verb: 'Resume',
      effect: `A pause on ${owner} stays unless the nodes share their state.`,
    },
  }[action];
  const overlap =
    action === 'start' && job.isRunning && `It is already running. ${OVERLAP_WARNING}`;
  return {
    title: `${owner} owns this job`,
    message: compact([`You are connected to ${nodeName}.`, effect, overlap]).join(' '),
    actionLabel: `${verb} on ${nodeName}`,
  };
}

/** Returns the question to ask before `action` is sent to the paired node `nodeName`, or null. */
export function getActionConfirmation(
  action: JobAction,
  job: Job,
  nodeName: string,
): ActionConfirmation | null {
  if (job.ownerPeerName !== null) return getOwnerConfirmation(action, job, nodeName);
  if (action === 'cancel') {
    return {
      title: 'Cancel this run?',
      message: `Every run of ${job.name} in progress on this server stops, and its work may be left unfinished.`,
      actionLabel: 'Stop the run',
    };
  }
  if (action === 'start' && job.isRunning) {
    return { title: 'It is already running', message: OVERLAP_WARNING, actionLabel: 'Run anyway' };
  }
  return null;
}
