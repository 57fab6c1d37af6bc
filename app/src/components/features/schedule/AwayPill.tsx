import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';

export function AwayPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill hue="yellow" icon="sun" label={t('mySessions.youAreAway')} />;
}
