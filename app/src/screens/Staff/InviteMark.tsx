import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';

const looks = {
  sending: { hue: 'blue', icon: 'mail' },
  delayed: { hue: 'yellow', icon: 'hourglass' },
  failed: { hue: 'red', icon: 'error' },
  needs_slip: { hue: 'yellow', icon: 'key' },
} as const;

/** Why an invite has not reached its coach. */
export function InviteMark({ coach: { inviteState } }: { coach: Coach }): ReactElement | null {
  const { t } = useTranslation();
  if (!inviteState) return null;
  return <Pill {...looks[inviteState]} label={t(`invites.state.${inviteState}`)} />;
}
