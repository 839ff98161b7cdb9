import type { JobWatch } from '@/utils/sla/job-watch';

import { createServerCollectionStore } from './persistence/create-server-collection-store';

/** SLA baselines by job name. */
export const jobWatchesStore = createServerCollectionStore<JobWatch>('sla-watches');

/** The maximum runtimes that the user set on this phone, in seconds, by job name. */
export const maxRuntimesStore = createServerCollectionStore<number>('max-runtimes');
