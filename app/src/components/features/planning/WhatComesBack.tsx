import { limits } from '@inhopp/contract/limits';
import type { Restorable } from '@inhopp/contract/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Notice, Text, ToggleRow } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import type { QueryResult } from '@/store/loader';
import { useDayList } from './useDayList';

interface Props {
  preview: QueryResult<Restorable[]>;
  withCoach: boolean;
  onChange: (withCoach: boolean) => void;
}

const coachesOf = (sessions: Restorable[]): string[] => [
  ...new Set(sessions.flatMap(({ coachId }) => coachId ?? [])),
];

/** The session form's warnings, and who is no longer free. */
function useWarnings(sessions: Restorable[], withCoach: boolean): string[] {
  const { t } = useTranslation();
  const { concept, personName } = useDirectory();
  const { duration } = useDateWords();
  const dayList = useDayList();

  const about = (some: Restorable[], say: (dates: string) => string): string[] =>
    some.length > 0 ? [say(dayList([...new Set(some.map(({ date }) => date))]))] : [];

  function aboutCoach(id: string): string[] {
    const name = personName(id);
    const own = sessions.filter(({ coachId }) => coachId === id);
    const lost = own.filter(({ coachIsFree }) => !coachIsFree);
    const kept = own.filter(({ coachIsFree }) => coachIsFree);
    const tight = kept.filter((each) => each.tight);
    const lacked = new Set(kept.flatMap((each) => (each.unqualified ? each.conceptId : [])));
    const travel = duration(limits.travelMinutes);
    return [
      ...about(lost, (dates) => t('manage.notFree', { name, dates })),
      ...about(tight, (dates) => t('coachFit.sentence.tight', { name, dates, what: travel })),
      ...[...lacked].map((conceptId) =>
        t('coachFit.sentence.unqualified', { name, what: concept(conceptId).name }),
      ),
    ];
  }

  const sharingRoom = sessions.filter(({ roomInUse }) => roomInUse);
  return [
    ...about(sharingRoom, (dates) => t('sessionForm.roomInUse', { dates })),
    ...(withCoach ? coachesOf(sessions).flatMap(aboutCoach) : []),
  ];
}

/** What restoring brings back, its warnings, and the choice to leave the coaches out. */
export function WhatComesBack({ preview, withCoach, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const sessions = preview.data ?? [];
  const warnings = useWarnings(sessions, withCoach);
  const [coachId, another] = coachesOf(sessions.filter(({ coachIsFree }) => coachIsFree));
  const lacking = sessions.filter(({ coachIsFree }) => !coachIsFree);
  const unstaffed = (withCoach ? lacking : sessions).length;

  return (
    <Loaded query={preview} cards={1}>
      {() => (
        <>
          <Text>{t('manage.comesBack', { count: sessions.length })}</Text>
          {!!coachId && (
            <ToggleRow
              title={
                another
                  ? t('manage.withCoaches')
                  : t('manage.withCoach', { name: personName(coachId) })
              }
              detail={t('manage.withCoachHint')}
              value={withCoach}
              onChange={onChange}
            />
          )}
          <Notice kind="warning" text={warnings.join('\n')} />
          <Caption>{unstaffed > 0 && t('manage.backUnstaffed', { count: unstaffed })}</Caption>
        </>
      )}
    </Loaded>
  );
}
