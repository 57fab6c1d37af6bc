import type { Session } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/common';
import { Page } from '@/components/features/frame';
import { DayList } from '@/components/features/schedule/DayList';
import { SessionRow } from '@/components/features/schedule/SessionRow';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useHoursScope } from '@/hooks/hours/useHoursScope';
import { usePeriodName } from '@/hooks/hours/usePeriodName';
import type { RouteProps } from '@/navigation/types';
import { unsettled } from '@/store/hours';
import { useResource } from '@/store/loader';
import { dotted } from '@/utils/dotted';
import { SettleChoices } from './SettleChoices';
import { WhoLedSheet } from './WhoLedSheet';

export function SettleScreen({ route }: RouteProps<'Settle'>): ReactElement {
  const { t } = useTranslation();
  const { gym } = useDirectory();
  const scope = useHoursScope(route.params);
  const period = usePeriodName(scope);
  const { data, ...query } = useResource(unsettled, scope);
  const [choosingFor, setChoosingFor] = useState<Session>();
  const unlisted = data ? data.count - data.rows.length : 0;

  return (
    <Page scroll={false} subtitle={dotted(period, scope.gymId && gym(scope.gymId).name)}>
      <DayList
        query={{ ...query, data: data?.rows }}
        sessionOf={({ session }) => session}
        empty={{
          icon: 'check-circle',
          hue: 'green',
          title: t('hours.settle.none'),
          text: t('hours.settle.noneHint'),
        }}
      >
        {(row) => (
          <>
            <SessionRow
              showGym
              session={row.session}
              footer={<SettleChoices {...row} onChoose={() => setChoosingFor(row.session)} />}
            />
            {unlisted > 0 && row === data?.rows.at(-1) && (
              <Caption align="center">{t('hours.settle.more', { count: unlisted })}</Caption>
            )}
          </>
        )}
      </DayList>
      {choosingFor && (
        <WhoLedSheet session={choosingFor} onClose={() => setChoosingFor(undefined)} />
      )}
    </Page>
  );
}
