import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { SLA_CHECKS_BY_WIRE_NAME } from '@/services/daemon/jobs';
import { runSchema } from '@/services/daemon/runs';
import { orNull, timestampSchema } from '@/services/daemon/wire';
import type { AlertEvent } from '@/types/alert';
import type { Run } from '@/types/run';
import {
  createGateEvent,
  createNoticeEvent,
  createSlaEvent,
  createWorkflowFailedEvent,
} from '@/utils/alerts/events';

/** A finished run of a job, or an attempt of a workflow task. The plaintext does not say which. */
export interface PushedRun {
  kind: 'failure' | 'success';
  host: string | null;
  name: string;
  run: Run;
  runId: string | null;
  schedule: string | null;
  logTail: string[];
}

/** `event` is null for a change that adds nothing to the inbox. */
interface PushedEvent {
  kind: 'event';
  host: string | null;
  event: AlertEvent | null;
}

export type PushMessage = PushedRun | PushedEvent;

const commonSchema = z.object({ v: z.literal(1), host: orNull(z.string()), ts: timestampSchema });

const runPlaintextSchema = commonSchema.extend({
  kind: z.enum(['failure', 'success']),
  name: z.string().min(1),
  run_id: orNull(z.string()),
  schedule: orNull(z.string()),
  started_at: z.unknown().optional(),
  exit_code: z.unknown().optional(),
  fail_reason: z.unknown().optional(),
  log_tail: orNull(z.array(z.string())),
});

const slaPlaintextSchema = commonSchema.extend({
  kind: z.literal('sla'),
  name: z.string().min(1),
  sla_check: z
    .string()
    .transform((wireName) => SLA_CHECKS_BY_WIRE_NAME.get(wireName))
    .nonoptional(),
  threshold_seconds: orNull(z.number().nonnegative()),
});

const eventSchema = commonSchema.extend({ kind: z.literal('event') });
const workflowEventSchema = eventSchema.extend({ dag: z.string(), run_key: z.string() });
const eventPlaintextSchema = z.discriminatedUnion('event', [
  workflowEventSchema.extend({ event: z.literal('approval_waiting'), taskkey: z.string() }),
  workflowEventSchema.extend({ event: z.literal('dag_failure') }),
  eventSchema.extend({ event: z.literal('quorum_loss') }),
  eventSchema.extend({ event: z.literal('leader_change') }),
]);

const plaintextSchema = z.discriminatedUnion('kind', [
  runPlaintextSchema,
  slaPlaintextSchema,
  eventPlaintextSchema,
  commonSchema.extend({ kind: z.literal('test') }),
]);

function mapRun(plaintext: z.infer<typeof runPlaintextSchema>): PushedRun {
  const { kind, host, name, schedule } = plaintext;
  return {
    kind,
    host,
    name,
    schedule,
    run: { ...runSchema.parse({ ...plaintext, outcome: kind }), endedAt: plaintext.ts },
    runId: plaintext.run_id,
    logTail: plaintext.log_tail ?? [],
  };
}

function mapBreach(plaintext: z.infer<typeof slaPlaintextSchema>): AlertEvent {
  return createSlaEvent(plaintext.name, {
    check: plaintext.sla_check,
    since: plaintext.ts,
    thresholdSeconds: plaintext.threshold_seconds,
    detectedBy: 'daemon',
  });
}

function mapDaemonEvent(plaintext: z.infer<typeof eventPlaintextSchema>): AlertEvent | null {
  if (plaintext.event === 'leader_change') return null;
  if (plaintext.event === 'quorum_loss') return createNoticeEvent('quorum_lost', plaintext.ts);

  const workflowRun = { workflowName: plaintext.dag, runKey: plaintext.run_key };
  return plaintext.event === 'dag_failure'
    ? createWorkflowFailedEvent(workflowRun, plaintext.ts)
    : createGateEvent({ ...workflowRun, taskKey: plaintext.taskkey }, plaintext.ts);
}

function mapPlaintext(plaintext: z.infer<typeof plaintextSchema>): PushMessage {
  const { host } = plaintext;
  switch (plaintext.kind) {
    case 'failure':
    case 'success':
      return mapRun(plaintext);
    case 'sla':
      return { kind: 'event', host, event: mapBreach(plaintext) };
    case 'event':
      return { kind: 'event', host, event: mapDaemonEvent(plaintext) };
    case 'test':
      return { kind: 'event', host, event: createNoticeEvent('test', plaintext.ts) };
  }
}

/** Returns null if `text` is malformed, or of a version or kind that this release does not know. */
export function parseAlertPlaintext(text: string): PushMessage | null {
  const [, json] = attempt<unknown, Error>(() => JSON.parse(text));
  const result = plaintextSchema.safeParse(json);
  return result.success ? mapPlaintext(result.data) : null;
}
