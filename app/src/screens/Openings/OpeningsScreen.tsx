import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/common';
import { Page } from '@/components/features/frame';
import { DayList } from '@/components/features/schedule/DayList';
import { useMyRequests, useOpenings } from '@/hooks/schedule/useOpenings';
import { useSteadyOpenings } from '@/hooks/schedule/useSteadyOpenings';
import type { RouteProps } from '@/navigation/types';
import { OpeningRow } from './OpeningRow';
import { RequestRow } from './RequestRow';

export function OpeningsScreen({ navigation }: RouteProps<'Openings'>): ReactElement {
  const { t } = useTranslation();
  const openings = useOpenings();
  const rows = useSteadyOpenings(openings.data);
  const requests = useMyRequests();
  const [list, setList] = useState<'toTake' | 'myRequests'>(
    requests.data?.length && !openings.data?.length ? 'myRequests' : 'toTake',
  );

  return (
    <Page
      scroll={false}
      belowHeader={
        <Segments
          label={t('openings.show')}
          value={list}
          onChange={setList}
          options={[
            {
              value: 'toTake',
              label: t('openings.toTake'),
              count: openings.data?.length,
              hue: 'green',
            },
            {
              value: 'myRequests',
              label: t('openings.myRequests'),
              count: requests.data?.length,
              hue: 'orange',
            },
          ]}
        />
      }
    >
      {list === 'toTake' && (
        <DayList
          query={{ ...openings, data: rows }}
          sessionOf={({ session }) => session}
          empty={{
            icon: 'take',
            hue: 'green',
            title: t('openings.none'),
            text: t('openings.noneHint'),
          }}
        >
          {(opening) => <OpeningRow opening={opening} />}
        </DayList>
      )}
      {list === 'myRequests' && (
        <DayList
          query={requests}
          sessionOf={(session) => session}
          empty={{
            icon: 'swap',
            hue: 'orange',
            title: t('openings.noRequests'),
            text: t('openings.noRequestsHint'),
            action: {
              label: t('openings.planTimeAway'),
              onPress: () => navigation.navigate('TimeAway'),
            },
          }}
        >
          {(session) => <RequestRow session={session} />}
        </DayList>
      )}
    </Page>
  );
}
