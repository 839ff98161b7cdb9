import { useMutation } from '@tanstack/react-query';

import { postToast } from '@/store/toast-store';

/** Tracks a user action while it runs, and shows `failureMessage` if it rejects. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  failureMessage = 'That did not work. Try again.',
) {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: () => postToast(failureMessage, 'danger'),
  });
  return { run: (input: Input) => mutate(input), isPending };
}
