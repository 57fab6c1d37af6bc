import type { Restorable } from '@inhopp/contract/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Notice, Text, ToggleRow } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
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

/** What restoring brings back, who is no longer free, and the choice to leave the coaches out. */
export function WhatComesBack({ preview, withCoach, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const dayList = useDayList();
  const sessions = preview.data ?? [];
  const [coachId, another] = coachesOf(sessions.filter(({ coachIsFree }) => coachIsFree));
  const lacking = sessions.filter(({ coachIsFree }) => !coachIsFree);
  const unstaffed = (withCoach ? lacking : sessions).length;

  const notFree = coachesOf(lacking).map((id) => {
    const days = lacking.filter((each) => each.coachId === id).map(({ date }) => date);
    return t('manage.notFree', { name: personName(id), dates: dayList([...new Set(days)]) });
  });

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
          {withCoach && <Notice kind="warning" text={notFree.join('\n')} />}
          <Caption>{unstaffed > 0 && t('manage.backUnstaffed', { count: unstaffed })}</Caption>
        </>
      )}
    </Loaded>
  );
}
