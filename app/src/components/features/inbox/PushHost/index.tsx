import type { Push, PushSubject } from '@inhopp/contract/notifications';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useOpenSubject } from '@/hooks/navigation/useOpenSubject';
import { serverPush } from '@/services/push/gateway';
import { tray } from '@/services/push/tray';
import type { PushGateway } from '@/services/push/types';
import { onServerEvent } from '@/services/socket';
import { answerQuestion } from '@/store/feedback';
import { keepDeviceRegistered } from '@/store/push/device';
import { isNews } from '@/store/push/isNews';
import { IconCount } from './IconCount';
import { PushBanner } from './PushBanner';
import { PushInvitation } from './PushInvitation';

/** Registers this device, shows pushes that reach the open app, and opens those that are tapped. */
export function PushHost({ gateway = serverPush }: { gateway?: PushGateway }): ReactElement {
  const navigation = useNavigation();
  const openSubject = useOpenSubject();
  const [shown, setShown] = useState<Push>();
  const close = useCallback(() => setShown(undefined), []);

  function open(subject: PushSubject): void {
    close();
    // A question that was left open is about the screen that is now covered.
    answerQuestion(false);
    openSubject(subject);
  }

  const onTap = useEffectEvent(open);
  const onPush = useEffectEvent((push: Push) => {
    if (isNews(push.subject, navigation.getState()?.routes.at(-1))) setShown(push);
  });

  const onErased = useEffectEvent((id: string) =>
    setShown((push) => (push?.id === id ? undefined : push)),
  );

  useEffect(() => keepDeviceRegistered(gateway), [gateway]);
  useEffect(() => gateway.onReceive((push) => onPush(push)), [gateway]);
  useEffect(() => tray.onTap((subject) => onTap(subject)), []);
  useEffect(() => onServerEvent('message', ({ id, erased }) => erased && onErased(id)), []);
  useEffect(() => navigation.addListener('state', close), [navigation, close]);

  return (
    <>
      {shown && (
        <PushBanner
          key={shown.id}
          push={shown}
          onOpen={() => open(shown.subject)}
          onClose={close}
        />
      )}
      <PushInvitation />
      <IconCount />
    </>
  );
}
