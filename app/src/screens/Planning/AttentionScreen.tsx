import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/features/frame';
import { AssignSheet } from '@/components/features/planning/AssignSheet';
import { DayList } from '@/components/features/schedule/DayList';
import { useAttention } from '@/hooks/planning/useAttention';
import { useHeldSession } from '@/store/sessions';
import { CoverRow } from './CoverRow';

export function AttentionScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAttention();
  // The sheet outlives its row, and shows it if a coach takes the session meanwhile.
  const [assigning, setAssigning] = useState<{ session: Session; suggestedId?: string }>();
  const latest = useHeldSession(assigning?.session.id);
  const days = limits.upcomingDays;

  return (
    <Page scroll={false} subtitle={t('attention.period', { days })}>
      <DayList
        query={query}
        sessionOf={({ session }) => session}
        empty={{
          icon: 'check-circle',
          hue: 'green',
          title: t('attention.none'),
          text: t('attention.noneHint', { days }),
        }}
      >
        {(cover) => (
          <CoverRow
            cover={cover}
            onAssign={(suggestedId) => setAssigning({ session: cover.session, suggestedId })}
          />
        )}
      </DayList>
      {assigning && (
        <AssignSheet
          session={latest ?? assigning.session}
          suggestedId={assigning.suggestedId}
          onClose={() => setAssigning(undefined)}
        />
      )}
    </Page>
  );
}
