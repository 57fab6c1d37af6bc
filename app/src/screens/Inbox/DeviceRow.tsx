import type { MyReach } from '@inhopp/contract/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { tray } from '@/services/push/tray';
import { useResource } from '@/store/loader';
import { useRegistration } from '@/store/push/device';
import { usePushPermission } from '@/store/push/permission';
import { aboutServer } from '@/store/signInCodes';

type State = 'on' | 'notOnServer' | 'unsupported' | 'notAllowed' | 'connecting' | 'failing';

/** Whether pushes reach this device, and if not, why. */
export function DeviceRow({ reach }: { reach: MyReach }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const wide = useWideLayout();
  const { permission } = usePushPermission();
  const { isSettled, renew } = useRegistration();
  const about = useResource(aboutServer, tray.phone ? null : undefined).data;

  function readState(): State {
    if (about?.webPushKey === null) return 'notOnServer';
    if (permission === 'unsupported') return 'unsupported';
    if (permission && permission !== 'granted') return 'notAllowed';
    if (reach.thisDevice) return 'on';
    if (permission && !tray.phone && !tray.webPush) return 'unsupported';
    return isSettled ? 'failing' : 'connecting';
  }
  const state = readState();
  const hue = state === 'on' ? 'green' : 'grey';

  return (
    <ListRow
      bold
      icon={wide ? 'computer' : 'smartphone'}
      hue={hue}
      title={t(wide ? 'reach.thisDevice' : 'reach.thisPhone')}
      detail={t(`reach.device.${state}`)}
      trailing={<Pill hue={hue} label={t(state === 'on' ? 'reach.on' : 'reach.off')} />}
      chevron={false}
      onPress={state === 'failing' && online ? renew : undefined}
    />
  );
}
