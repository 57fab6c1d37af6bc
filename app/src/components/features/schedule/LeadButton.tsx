import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';

export function LeadButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="play"
      label={t('lead.lead')}
      onPress={() => navigation.navigate('Lead', { id: session.id })}
    />
  );
}
