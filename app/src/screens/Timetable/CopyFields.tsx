import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SelectField } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { WeekCopying } from '@/hooks/planning/useWeekCopy';
import { useDateWords } from '@/hooks/time/useDateWords';
import { weekOf } from '@/utils/days';
import { dotted } from '@/utils/dotted';
import { GymScope } from './GymScope';
import { TermCard } from './TermCard';
import { useTimetableWords } from './useTimetableWords';

/** Which week is copied, and where to. */
export function CopyFields({ flow: { weeks, copy, set } }: { flow: WeekCopying }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { period } = useTimetableWords();
  const { adminGyms } = useDirectory();
  const options = (weeks.data ?? [])
    .map(({ monday, sessions }) => ({
      value: monday,
      label: words.week(monday),
      detail: dotted(period(weekOf(monday)), t('timetable.sessions', { count: sessions })),
    }))
    .reverse();
  const chosen = options.find(({ value }) => value === copy.weekOf);

  return (
    <>
      {(!!chosen || adminGyms.length > 1) && (
        <Card>
          <GymScope value={copy.gymId} onChange={(gymId) => set({ gymId })} />
          {chosen && (
            <SelectField
              label={t('terms.copy.week')}
              icon="copy"
              hue="purple"
              hint={chosen.detail}
              options={options}
              value={copy.weekOf}
              onChange={(monday) => set({ weekOf: monday })}
            />
          )}
        </Card>
      )}
      <Loaded
        query={weeks}
        cards={2}
        empty={{
          icon: 'planning-fill',
          hue: 'teal',
          title: t('terms.copy.none'),
          text: t('terms.copy.noneHint'),
        }}
      >
        {() => (
          <TermCard
            term={copy.term}
            hint={t('terms.copy.termHint')}
            onChange={(term) => set({ term })}
          />
        )}
      </Loaded>
    </>
  );
}
