import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/common';
import { Page } from '@/components/features/frame';
import { DayList } from '@/components/features/schedule/DayList';
import { useOpeningCards } from '@/hooks/schedule/useOpeningCards';
import { useMyRequests, useOpenings } from '@/hooks/schedule/useOpenings';
import type { RouteProps } from '@/navigation/types';
import { OpeningList } from './OpeningList';
import { RequestRow } from './RequestRow';

export function OpeningsScreen({ navigation, route }: RouteProps<'Openings'>): ReactElement {
  const { t } = useTranslation();
  const openings = useOpenings();
  const count = useOpeningCards(openings.data).main.length;
  const requests = useMyRequests();
  const [list, setList] = useState<'toTake' | 'myRequests'>(
    route.params?.show === 'myRequests' ? 'myRequests' : 'toTake',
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
              count,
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
      {list === 'toTake' && <OpeningList query={openings} />}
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
