import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useSession } from '@/store/sessions';
import { useMe } from '@/store/signIn';
import { firstName } from '@/utils/firstName';

interface Props {
  id: string;
  requesterId: string | null;
}

/** The other half of a trade, for the two whom it concerns. */
export function InReturn({ id, requesterId }: Props): ReactElement {
  const { t } = useTranslation();
  const { data } = useSession(id);
  const wordsOf = useSessionWords();
  const name = firstName(useDirectory().personName(requesterId));
  const mine = useMe().id === requesterId;

  return (
    <Notice
      icon="swap"
      title={mine ? t('swap.inReturnMine') : t('swap.inReturnTheirs', { name })}
      text={data && wordsOf(data).summary}
    />
  );
}
