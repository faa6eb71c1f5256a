import { useMutation } from '@tanstack/react-query';
import { describeRequestError } from '../utils/requestErrors';
import { showToast } from '../utils/toasts';

/** Runs a server request that has no form, and shows a failure as a toast. */
export function useRequest(): { runRequest: (request: () => Promise<unknown>) => void; isRunning: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: (request: () => Promise<unknown>) => request(),
    onError: (error) => showToast({ message: describeRequestError(error), tone: 'danger' }),
  });
  return { runRequest: mutate, isRunning: isPending };
}
