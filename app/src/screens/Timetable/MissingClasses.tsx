import type { MissingClass } from '@inhopp/contract/timetableReview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ChoiceRow, SectionTitle, TextLink } from '@/components/common';
import { Paged } from '@/components/features/review/Paged';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';
import { useTimetableWords } from './useTimetableWords';

interface Props {
  missing: MissingClass[];
  /** The ids of those to remove. */
  value: string[];
  onChange: (ids: string[]) => void;
}

function Group({
  name,
  missing,
  value,
  onChange,
}: Props & { name: 'covered' | 'outside' }): ReactElement | null {
  const { t } = useTranslation();
  const { shortDay } = useDateWords();
  const { aspects } = useTimetableWords();
  const { concept } = useDirectory();
  if (missing.length === 0) return null;

  const ticked = new Set(value);
  const ids = new Set(missing.map(({ id }) => id));
  const others = value.filter((id) => !ids.has(id));
  const allTicked = missing.every(({ id }) => ticked.has(id));

  function draw({ id, dates, ...values }: MissingClass): ReactElement {
    const said = aspects(values);
    const { icon, color } = concept(values.conceptId);
    const days = t('terms.missing.days', {
      count: dates.length,
      day: shortDay(dates[0] ?? values.date),
    });
    return (
      <ChoiceRow
        bold
        role="checkbox"
        icon={ticked.has(id) ? 'delete' : icon}
        hue={ticked.has(id) ? 'red' : color}
        title={dotted(said.concept, said.time)}
        detail={dotted(capitalised(days), said.gym, values.room, said.coach)}
        checked={ticked.has(id)}
        onPress={() =>
          onChange(ticked.has(id) ? value.filter((other) => other !== id) : [...value, id])
        }
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={t(`terms.missing.${name}`)}
        action={
          missing.length > 1 && (
            <TextLink
              label={t(allTicked ? 'common.clear' : 'terms.missing.all')}
              onPress={() => onChange(allTicked ? others : [...others, ...ids])}
            />
          )
        }
      />
      <Caption>{t(`terms.missing.${name}Hint`)}</Caption>
      <Paged items={missing}>{draw}</Paged>
    </>
  );
}

/** What the schedule has and the file lacks. Each stays unless it is ticked. */
export function MissingClasses({ missing, ...ticks }: Props): ReactElement {
  return (
    <>
      <Group {...ticks} name="covered" missing={missing.filter(({ covered }) => covered)} />
      <Group {...ticks} name="outside" missing={missing.filter(({ covered }) => !covered)} />
    </>
  );
}
