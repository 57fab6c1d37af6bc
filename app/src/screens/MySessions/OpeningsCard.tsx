import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpeningCards } from '@/hooks/schedule/useOpeningCards';
import { useMyRequests, useOpenings } from '@/hooks/schedule/useOpenings';
import { byStart } from '@/utils/sessionRules';
import { SessionsCallout } from './SessionsCallout';

const maxCounted = 99;

/** Leads to what I can take or, when there is nothing, to my open requests. */
export function OpeningsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { main } = useOpeningCards(useOpenings().data);
  const openings = main.map(([{ session }]) => session).sort(byStart);
  const requests = useMyRequests().data ?? [];
  const first: Session | undefined = openings[0] ?? requests[0];
  if (!first) return null;

  const count = openings.length;
  const title =
    count > 0
      ? t('mySessions.openings.count', {
          count,
          shown: count > maxCounted ? `${maxCounted}+` : count,
        })
      : t('mySessions.openings.requestCount', { count: requests.length });

  return (
    <SessionsCallout
      icon={count > 0 ? 'take' : 'swap'}
      hue={count > 0 ? 'green' : 'orange'}
      title={title}
      first={first}
      onPress={() => navigation.navigate('Openings', count ? undefined : { show: 'myRequests' })}
    />
  );
}
