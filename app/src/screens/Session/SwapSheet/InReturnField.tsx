import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SelectField } from '@/components/common';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { explain } from '@/store/failures';
import { useResource } from '@/store/loader';
import { tradeChoices } from '@/store/swaps';
import { dotted } from '@/utils/dotted';

interface Props {
  sessionId: string;
  coachId: string;
  /** The colleague is not free unless I take theirs. */
  required: boolean;
  value: string | null | undefined;
  onChange: (id: string | undefined) => void;
}

/** Picks one of a colleague's sessions, which makes the request a trade. */
export function InReturnField({
  sessionId,
  coachId,
  required,
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const wordsOf = useSessionWords();
  const { data, error, refresh } = useResource(tradeChoices, { id: sessionId, coachId });
  if (error && !data)
    return (
      <Notice
        kind="error"
        text={explain(error)}
        action={{ label: t('common.retry'), onPress: refresh }}
      />
    );

  const options = (data ?? []).map((session) => {
    const { concept, when, place } = wordsOf(session);
    return {
      value: session.id,
      label: dotted(concept.name, when),
      detail: place,
      icon: concept.icon,
      hue: concept.color,
    };
  });
  const label = t('swap.inReturn');

  return (
    <SelectField<string | null>
      label={required ? label : t('common.optional', { label })}
      placeholder={t(data?.length === 0 ? 'swap.nothingToTrade' : 'swap.nothing')}
      disabled={options.length === 0 && !value}
      options={
        value && !required ? [{ value: null, label: t('swap.nothing') }, ...options] : options
      }
      value={value}
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}
