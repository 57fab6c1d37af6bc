import type { PasswordDelivery } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '@/components/common';
import { statusOf } from '@/store/coaches';
import { ShownPassword } from './ShownPassword';

interface Props {
  handover: PasswordDelivery;
  onClose: () => void;
  onInviteAnother?: () => void;
}

const looks = {
  mailed: { icon: 'mail', hue: 'green' },
  no_mail: { icon: 'key', hue: 'blue' },
  mail_failed: { icon: 'error', hue: 'red' },
  unchanged: { icon: 'user-check', hue: 'green' },
} as const;

/** Says how a coach gets their temporary password, and shows it if no mail carried it. */
export function HandoverSheet({ handover, onClose, onInviteAnother }: Props): ReactElement {
  const { t } = useTranslation();
  const { user, delivery, temporaryPassword } = handover;
  const { name, email } = user;

  return (
    <Sheet
      {...looks[delivery]}
      title={t(`coaches.handover.${delivery}.title`)}
      subtitle={email}
      onClose={onClose}
      footer={
        <>
          {onInviteAnother && (
            <Button
              variant="secondary"
              label={t('coaches.inviteAnother')}
              onPress={onInviteAnother}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Text>{t(`coaches.handover.${delivery}.text`, { name })}</Text>
      {!!temporaryPassword && <ShownPassword coach={user} password={temporaryPassword} />}
      {delivery === 'unchanged' && statusOf(user) === 'invited' && (
        <Notice text={t('coaches.notSignedIn', { name })} />
      )}
      {!user.active && <Notice kind="warning" text={t('coaches.deactivatedNote', { name })} />}
    </Sheet>
  );
}
