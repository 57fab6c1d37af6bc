import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';

const looks = {
  unstaffed: { hue: 'red', solid: true },
  swap_requested: { hue: 'orange' },
  cancelled: { hue: 'grey' },
} as const;

/** Needs coach, Swap requested or Cancelled. A staffed session has none. */
export function StatusPill({ status }: Pick<Session, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'staffed') return null;
  return <Pill {...looks[status]} label={t(`session.status.${status}`)} />;
}
