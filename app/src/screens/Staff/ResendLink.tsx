import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';

interface Props {
  coach: Coach;
  onPress: () => void;
}

export function ResendLink({ coach, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const label = t('coaches.resend.confirm');

  return (
    <TextLink
      label={label}
      aria-label={`${label}: ${coach.name}`}
      disabled={!online}
      onPress={onPress}
    />
  );
}
