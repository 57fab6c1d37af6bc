import { confirm } from '@/store/feedback';
import { type Action, useAction } from './useAction';

type Question = Parameters<typeof confirm>[0];

/** An action that asks first. After a lost answer it is finished without asking again. */
export function useConfirmedAction(
  question: () => Question | Promise<Question>,
  perform: () => Promise<unknown>,
): Pick<Action<void>, 'run' | 'busy'> {
  const action = useAction(perform);
  const asking = useAction(async () => (await confirm(await question())) && action.run());
  return { run: asking.run, busy: asking.busy || action.busy };
}
