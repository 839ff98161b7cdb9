import { createServerCollectionStore } from './persistence/create-server-collection-store';

const store = createServerCollectionStore<string[]>('job-tags');

/** The user's tags, by job name. */
export const { useValue: useUserTags, getValue: getUserTags } = store;

export function setUserTags(serverId: string, jobName: string, tags: string[]): void {
  if (tags.length > 0) store.putItems(serverId, [[jobName, tags]]);
  else store.deleteItems(serverId, [jobName]);
}
