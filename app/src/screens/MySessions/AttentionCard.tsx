import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttention } from '@/hooks/planning/useAttention';
import { laterGaps } from '@/store/attention';
import { useResource } from '@/store/loader';
import { SessionsCallout } from './SessionsCallout';

/** Leads an admin to the sessions that lack a coach or have an open swap. */
export function AttentionCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const covers = useAttention().data;
  // What lies further ahead is brought up only when nothing is urgent.
  const later = useResource(laterGaps, covers?.length === 0 ? undefined : null).data?.items[0];

  if (later) {
    return (
      <SessionsCallout
        icon="calendar"
        hue="yellow"
        title={t('attention.gapsLater')}
        first={later.session}
        onPress={() => navigation.navigate('Attention', { show: 'later' })}
      />
    );
  }
  if (!covers?.[0]) return null;

  return (
    <SessionsCallout
      icon="alarm"
      hue={covers.some(({ session }) => !session.coachId) ? 'red' : 'orange'}
      title={t('attention.count', { count: covers.length })}
      first={covers[0].session}
      onPress={() => navigation.navigate('Attention')}
    />
  );
}
