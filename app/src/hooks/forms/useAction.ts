import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@/store/failures';
import { asRequestError, RequestError } from '@/api/requestError';
import { isOnline } from '@/services/connectivity';
import { newId } from '@/services/ids';
import { toast } from '@/store/feedback';

interface ActionOptions {
  /** The caller shows `error` itself. Otherwise a failure is shown as a toast. */
  inline?: boolean;
  /** Run it offline too, in place of failing with "Needs connection". */
  worksOffline?: boolean;
}

export interface Action<Input> {
  /** Resolves with whether it succeeded, and never rejects. It does nothing while busy. */
  run: (input: Input) => Promise<boolean>;
  busy: boolean;
  /** The last failure in the user's language. */
  error: string | undefined;
  failure: RequestError | undefined;
  clear: () => void;
}

/** Something the user asks for. Put what follows a success, such as a toast, inside `perform`. */
export function useAction<Input = void>(
  perform: (input: Input, idempotencyKey: string) => Promise<unknown>,
  { inline, worksOffline }: ActionOptions = {},
): Action<Input> {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<RequestError>();
  const running = useRef(false);
  // An attempt that may have reached the server is retried under its own key.
  const lastAttempt = useRef<{ input: Input; key: string }>(undefined);

  async function attempt(input: Input, evenOffline = worksOffline): Promise<boolean> {
    if (running.current) return false;
    const last = lastAttempt.current;
    const key = last && isEqual(last.input, input) ? last.key : newId();
    lastAttempt.current = undefined;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      if (!evenOffline && !isOnline()) throw new RequestError('offline');
      await perform(input, key);
      return true;
    } catch (thrown) {
      const error = asRequestError(thrown);
      if (error.retryable) lastAttempt.current = { input, key };
      setFailure(error);
      // A time-out counts as offline for a moment, which must not stop its own retry.
      const retry = { label: t('common.retry'), onPress: () => void attempt(input, true) };
      // The sign-in screen says why a sign-in ended.
      if (!inline && error.status !== 401)
        toast.error(explain(error), { action: error.code === 'timed_out' ? retry : undefined });
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    run: (input) => attempt(input),
    busy,
    failure,
    error: failure && explain(failure),
    clear: () => setFailure(undefined),
  };
}
