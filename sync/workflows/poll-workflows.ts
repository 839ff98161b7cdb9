// TODO(workflows): implement.
import type { PollContext } from '@/sync/polling/poll-context';

export async function pollWorkflows(_context: PollContext): Promise<void> {}
