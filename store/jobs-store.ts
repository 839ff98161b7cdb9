import type { Job } from '@/types/job';

import { createServerCollectionStore } from './persistence/create-server-collection-store';

/** Jobs by name. A job keeps its object identity until its data changes. */
export const {
  useStore: useJobsStore,
  useValue: useJobs,
  useItem: useJob,
  getValue: getJobs,
  setValue: setJobs,
} = createServerCollectionStore<Job>('jobs');
