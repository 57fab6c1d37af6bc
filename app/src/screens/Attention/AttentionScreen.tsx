import { limits } from '@inhopp/contract/limits';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/common';
import { Page } from '@/components/features/frame';
import { AssignSheet } from '@/components/features/planning/AssignSheet';
import { DayList } from '@/components/features/schedule/DayList';
import { useAttention } from '@/hooks/planning/useAttention';
import type { RouteProps } from '@/navigation/types';
import { laterGaps } from '@/store/attention';
import { useResource } from '@/store/loader';
import { useHeldSession } from '@/store/sessions';
import { CoverRow } from './CoverRow';
import { LaterList } from './LaterList';

type Assigning = Omit<ComponentProps<typeof AssignSheet>, 'onClose'>;

export function AttentionScreen({ route, navigation }: RouteProps<'Attention'>): ReactElement {
  const { t } = useTranslation();
  const query = useAttention();
  const show = route.params?.show === 'later' ? 'later' : 'soon';
  // The sheet outlives its row, and shows it if a coach takes the session meanwhile.
  const [assigning, setAssigning] = useState<Assigning>();
  const held = useHeldSession(assigning?.session.id);
  const days = limits.upcomingDays;
  const later = useResource(laterGaps, query.data?.length === 0 ? undefined : null).data?.items[0];

  const periods = (
    <Segments
      label={t('planning.show')}
      options={[
        {
          value: 'soon',
          label: t('attention.soon', { days }),
          count: query.data?.length,
          hue: 'red',
        },
        { value: 'later', label: t('attention.later') },
      ]}
      value={show}
      onChange={(next) => navigation.setParams({ show: next })}
    />
  );

  return (
    <Page topLevelWhenWide scroll={false} belowHeader={periods}>
      {show === 'later' ? (
        <LaterList
          onAssign={({ session, restOfSeries }) =>
            setAssigning({ session, suggestedScope: restOfSeries ? 'following' : 'one' })
          }
        />
      ) : (
        <DayList
          query={query}
          sessionOf={({ session }) => session}
          empty={{
            icon: 'check-circle',
            hue: 'green',
            title: t('attention.none', { days }),
            text: t('attention.noneHint'),
            action: later && {
              label: t('attention.gapsLater'),
              onPress: () => navigation.setParams({ show: 'later' }),
            },
          }}
        >
          {(cover) => (
            <CoverRow
              cover={cover}
              onAssign={(suggestedId) => setAssigning({ session: cover.session, suggestedId })}
            />
          )}
        </DayList>
      )}
      {assigning && (
        <AssignSheet
          {...assigning}
          session={held && held.revision > assigning.session.revision ? held : assigning.session}
          onClose={() => setAssigning(undefined)}
        />
      )}
    </Page>
  );
}
