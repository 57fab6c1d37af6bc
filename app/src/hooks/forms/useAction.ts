import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@/store/failures';
import { asRequestError, type LostAnswer, RequestError } from '@/api/requestError';
import { isOnline } from '@/services/connectivity';
import { newId } from '@/services/ids';
import { dismissToast, toast } from '@/store/feedback';
import { currentUser } from '@/store/signIn';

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

/** An attempt that may have reached the server. It is retried under its own key. */
interface Attempt<Input> {
  input: Input;
  key: string;
  lost?: LostAnswer;
  /** The user has left or gone on editing, so what follows a success would now disturb them. */
  abandoned?: boolean;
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
  const lastAttempt = useRef<Attempt<Input>>(undefined);
  const mounted = useRef(false);

  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  function report(error: RequestError, input: Input): void {
    setFailure(error);
    // The sign-in screen says why a sign-in ended.
    if ((inline && mounted.current) || error.status === 401) return;
    // A time-out counts as offline for a moment, which must not stop its own retry.
    const retry = { label: t('common.retry'), onPress: () => void attempt(input, true) };
    const offersRetry = !inline && (error.code === 'timed_out' || error.code === 'not_saved');
    toast.error(explain(error), { action: offersRetry ? retry : undefined });
  }

  /** Says what became of an attempt that got no answer. Nothing is done that was not done already. */
  async function findOut(unanswered: Attempt<Input>): Promise<void> {
    const userId = currentUser()?.id;
    const saved = await unanswered.lost?.wasSaved();
    if (saved === undefined || lastAttempt.current !== unanswered || currentUser()?.id !== userId)
      return;
    if (!saved) return report(new RequestError('not_saved'), unanswered.input);
    if (mounted.current && !unanswered.abandoned) {
      if (!inline) dismissToast();
      await attempt(unanswered.input, true);
    } else toast.success(t('frame.savedAfterAll'));
  }

  async function attempt(input: Input, evenOffline = worksOffline): Promise<boolean> {
    if (running.current) return false;
    const last = lastAttempt.current;
    const repeated = last && isEqual(last.input, input) ? last : undefined;
    const key = repeated?.key ?? newId();
    if (!evenOffline && !isOnline()) {
      report(
        new RequestError(repeated && failure?.code === 'no_answer' ? 'no_answer' : 'offline'),
        input,
      );
      return false;
    }
    lastAttempt.current = undefined;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      const work = async (): Promise<unknown> => perform(input, key);
      await (repeated?.lost?.repeating(work) ?? work());
      return true;
    } catch (thrown) {
      const error = asRequestError(thrown);
      report(error, input);
      if (error.retryable) {
        lastAttempt.current = { input, key, lost: error.lost ?? repeated?.lost };
        if (error.lost) void findOut(lastAttempt.current);
      }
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
    clear() {
      if (lastAttempt.current) lastAttempt.current.abandoned = true;
      setFailure(undefined);
    },
  };
}
