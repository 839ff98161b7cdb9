import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

export function createMetrics() {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const describeMetric = (name: string, help: string) => ({
    name: `nightjar_relay_${name}`,
    help,
    registers: [registry],
  });

  return {
    registry,
    acceptedAlerts: new Counter({
      ...describeMetric('alerts_accepted_total', 'Alerts committed.'),
      labelNames: ['outcome'],
    }),
    deliveredAlerts: new Counter(
      describeMetric('alerts_delivered_total', 'Alerts sent to devices, redeliveries included.'),
    ),
    acknowledgedAlerts: new Counter(
      describeMetric('alerts_acknowledged_total', 'Alerts deleted on acknowledgement.'),
    ),
    evictedAlerts: new Counter({
      ...describeMetric('alerts_evicted_total', 'Alerts deleted by a backlog limit.'),
      labelNames: ['limit'],
    }),
    refusedRequests: new Counter({
      ...describeMetric('requests_refused_total', 'Requests answered with an error.'),
      labelNames: ['error'],
    }),
    openSockets: new Gauge(describeMetric('open_sockets', 'Devices connected to this instance.')),
    commitDuration: new Histogram({
      ...describeMetric('commit_duration_seconds', 'Time to commit one batch of alerts.'),
      buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5],
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
