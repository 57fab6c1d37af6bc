import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import type { SwapAsk } from '@inhopp/contract/swaps';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { firstName } from '@/utils/firstName';

export type Choice = Pick<SwapAsk, 'toUserIds' | 'inReturnId'>;

const hourMs = 3_600_000;

/** Tells a requester what will become of their request. */
export function usePromise(
  { gymId, start }: Session,
  { toUserIds = [], inReturnId }: Choice,
): string {
  const { t } = useTranslation();
  const words = useDateWords();
  const now = useNow();
  const { gym, personName } = useDirectory();
  const [firstId] = toUserIds;
  if (!firstId) return t('swap.promise');

  const name = firstName(personName(firstId));
  if (inReturnId) return t('swap.tradePromise', { name });
  const opensAt = Date.parse(start) - limits.chosenUntilHours * hourMs;
  const when = words.momentInText(opensAt, gym(gymId).timezone, now);
  return [
    t('swap.onlyChosen', { name, count: toUserIds.length }),
    opensAt > now ? t('swap.opensAt', { when }) : t('swap.opensOnNo'),
  ].join(' ');
}
