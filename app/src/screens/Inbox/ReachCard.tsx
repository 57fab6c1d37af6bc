import type { MyReach, NotificationPrefs } from '@inhopp/contract/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Notice, Pill, SectionTitle } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { sendTest } from '@/store/push/reach';
import { useMe } from '@/store/signIn';
import { DeviceRow } from './DeviceRow';
import { PushSwitch } from './PushSwitch';

interface Props {
  reach: MyReach;
  prefs: NotificationPrefs;
}

export function UnreachableNotice({ reach, prefs }: Props): ReactElement | null {
  const { t } = useTranslation();
  const cause = prefs.swaps || prefs.assigned ? reach.email : 'muted';

  if (reach.reach !== 'none' || cause === 'on') return null;
  return (
    <Notice
      kind="error"
      icon="bell-off"
      title={t('reach.none.title')}
      text={t(`reach.none.${cause}`)}
    />
  );
}

export function ReachCard({ reach, prefs }: Props): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  const online = useOnline();
  const otherDevices = reach.devices - Number(reach.thisDevice);
  const test = useAction(async () => {
    const sentBy = await sendTest();
    toast[sentBy === 'none' ? 'error' : 'success'](t(`reach.test.${sentBy}`, { email }));
  });

  return (
    <>
      <SectionTitle title={t('reach.heading')} />
      <ListCard>
        <DeviceRow reach={reach} />
        {otherDevices > 0 && (
          <ListRow
            bold
            icon="devices"
            hue="green"
            title={t('reach.otherDevices', { count: otherDevices })}
            trailing={<Pill hue="green" label={t('reach.on')} />}
          />
        )}
        {reach.email === 'unavailable' ? (
          <ListRow
            bold
            icon="mail"
            hue="grey"
            title={t('reach.email.title')}
            detail={t('reach.email.unavailable')}
            trailing={<Pill label={t('reach.off')} />}
          />
        ) : (
          <PushSwitch
            icon="mail"
            hue="blue"
            choice="email"
            title={t('reach.email.title')}
            detail={
              reach.email === 'failing' || reach.email === 'down'
                ? t(`reach.email.${reach.email}`, { email })
                : t('reach.email.detail')
            }
            on={prefs.email}
          />
        )}
        <ListRow
          bold
          icon="send"
          hue="purple"
          title={t('reach.test.action')}
          chevron={false}
          busy={test.busy}
          disabled={!online}
          onPress={test.run}
        />
      </ListCard>
    </>
  );
}
