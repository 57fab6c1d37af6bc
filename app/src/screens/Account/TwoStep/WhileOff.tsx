import type { TwoStepSetup } from '@inhopp/contract/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '@/components/common';
import { CurrentPasswordField } from '@/components/features/account/CurrentPasswordField';
import { Explainer } from '@/components/features/account/Explainer';
import { OnlineButton, Page } from '@/components/features/frame';
import { usePasswordProof } from '@/hooks/usePasswordProof';
import { startTwoStep } from '@/store/account';

export function WhileOff({
  onStarted,
}: {
  onStarted: (setup: TwoStepSetup) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordProof(async (password) => onStarted(await startTwoStep(password)));

  return (
    <Page
      footer={
        <>
          {!!form.error && <Notice kind="error" text={form.error} />}
          <OnlineButton label={t('common.continue')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Card gap="md" animated>
        <Explainer
          icon="shield"
          hue="blue"
          title={t('twoStep.off.title')}
          text={t('twoStep.off.text')}
        />
        <CurrentPasswordField
          {...form.field('password')}
          hint={t('twoStep.off.why')}
          onSubmitEditing={form.submit}
        />
      </Card>
    </Page>
  );
}
