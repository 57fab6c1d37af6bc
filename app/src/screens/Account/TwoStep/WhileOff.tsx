import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common';
import { CurrentPasswordField } from '@/components/features/account/CurrentPasswordField';
import { Explainer } from '@/components/features/account/Explainer';
import { Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { usePasswordForm } from '@/hooks/account/usePasswordForm';
import { type PendingTwoStep, startTwoStep } from '@/store/account';

export function WhileOff({
  onStarted,
}: {
  onStarted: (setup: PendingTwoStep) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordForm(async (password) => onStarted(await startTwoStep(password)));

  return (
    <Page footer={<Submit form={form} label={t('common.continue')} />}>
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
