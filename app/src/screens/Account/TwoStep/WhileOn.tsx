import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '@/components/common';
import { Explainer } from '@/components/features/account/Explainer';
import { Page } from '@/components/features/frame';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { replaceRecoveryCodes, turnOffTwoStep } from '@/store/account';
import { toast } from '@/store/feedback';
import { PasswordSheet } from './PasswordSheet';

export function WhileOn({ onNewCodes }: { onNewCodes: (codes: string[]) => void }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'twoStep' });
  const [asking, setAsking] = useState<'newCodes' | 'turnOff'>();
  const close = (): void => setAsking(undefined);

  async function turnOff(password: string): Promise<void> {
    await turnOffTwoStep(password);
    toast.success(t('turnOff.done'));
  }

  return (
    <Page>
      <Card padding="lg" animated>
        <Explainer icon="shield" hue="green" title={t('on.title')} text={t('on.text')} />
      </Card>
      <ListCard animated>
        <OnlineRow
          icon="refresh"
          hue="blue"
          title={t('newCodes.action')}
          detail={t('newCodes.when')}
          onPress={() => setAsking('newCodes')}
        />
        <OnlineRow
          icon="close-circle"
          hue="red"
          tone="red"
          title={t('turnOff.action')}
          onPress={() => setAsking('turnOff')}
        />
      </ListCard>
      {asking === 'newCodes' && (
        <PasswordSheet
          icon="refresh"
          title={t('newCodes.action')}
          text={t('newCodes.text')}
          confirmLabel={t('newCodes.confirm')}
          onConfirm={async (password) => onNewCodes(await replaceRecoveryCodes(password))}
          onClose={close}
        />
      )}
      {asking === 'turnOff' && (
        <PasswordSheet
          danger
          title={t('turnOff.question')}
          text={t('turnOff.text')}
          confirmLabel={t('turnOff.action')}
          onConfirm={turnOff}
          onClose={close}
        />
      )}
    </Page>
  );
}
