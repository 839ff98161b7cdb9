import { RequestError } from '@/services/transport/request-error';

/** Runs `task` with its own controller, which also aborts when `parentSignal` does. */
export async function withChildController<Result>(
  parentSignal: AbortSignal,
  task: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  if (parentSignal.aborted) throw new RequestError({ kind: 'connection_lost' });
  const controller = new AbortController();
  const abortChild = () => controller.abort();
  parentSignal.addEventListener('abort', abortChild);
  try {
    return await task(controller);
  } finally {
    parentSignal.removeEventListener('abort', abortChild);
  }
}
