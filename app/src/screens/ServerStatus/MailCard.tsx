import type { MailTest, ServerStatus } from '@inhopp/contract/status';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import { sendTestMail } from '@/store/serverStatus';
import { useMe } from '@/store/signIn';
import type { Level } from './levels';
import { StatusCard } from './StatusCard';

export function MailCard({
  mail,
  level,
}: {
  mail: ServerStatus['mail'];
  level: Level;
}): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  const [outcome, setOutcome] = useState<MailTest['outcome']>();
  const test = useAction(async () => {
    setOutcome(undefined);
    setOutcome(await sendTestMail());
  });

  return (
    <StatusCard
      icon="mail"
      hue="blue"
      level={level}
      title={t('serverStatus.mail.title')}
      detail={t('serverStatus.mail.detail')}
      state={t(`serverStatus.states.${mail}`)}
      advice={mail === 'on' || outcome ? undefined : t(`serverStatus.mail.advice.${mail}`)}
      action={
        mail !== 'off' && (
          <OnlineButton
            compact
            variant="secondary"
            icon="send"
            label={t('serverStatus.mail.test')}
            busy={test.busy}
            onPress={test.run}
          />
        )
      }
    >
      {outcome && (
        <Notice
          live
          kind={outcome === 'sent' ? 'success' : 'error'}
          text={t(`serverStatus.mail.outcomes.${outcome}`, { email })}
        />
      )}
    </StatusCard>
  );
}
