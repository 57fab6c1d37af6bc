import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttention } from '@/hooks/planning/useAttention';
import { SessionsCallout } from './SessionsCallout';

/** Leads an admin to the sessions that lack a coach or have an open swap. */
export function AttentionCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const covers = useAttention().data ?? [];
  if (!covers[0]) return null;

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
