import type { Session } from '@inhopp/contract/sessions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/features/frame';
import { SwapSheet } from './SwapSheet';

export function RequestSwapButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <OnlineButton
        variant="secondary"
        icon="swap"
        label={t('swap.request')}
        onPress={() => setAsking(true)}
      />
      {asking && <SwapSheet session={session} onClose={() => setAsking(false)} />}
    </>
  );
}
