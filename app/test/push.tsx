import { randomUUID } from 'node:crypto';
import type { InboxNotice, Push, PushSubject } from '@inhopp/contract/notifications';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Bell } from '@/components/features/inbox/Bell';
import { PushHost } from '@/components/features/inbox/PushHost';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';
import { NotificationSettingsScreen } from '@/screens/Inbox/NotificationSettingsScreen';
import type { PushGateway } from '@/services/push/types';
import { createSignal } from '@/utils/signal';
import { settle } from './fakeServer';
import { renderOnPhone } from './phone';
import { aSession, hugo } from './records';

export const { system } = Notifications as any;

/** A PushGateway with no server behind it: `raise` delivers a push. */
export class LocalPush implements PushGateway {
  token: string | undefined;
  private readonly received = createSignal<Push>();

  register = async (token: string) => void (this.token = token);
  unregister = async () => (this.token = undefined);
  onReceive = this.received.listen;
  raise = (push: Push) => act(async () => this.received.emit(push));
}

/** Hugo assigned the reader spinning on Tuesday 12 January 2027 at 18:00. */
export function aNotice(fields: Partial<InboxNotice> = {}): InboxNotice {
  const { id, gymId, conceptId, start } = aSession();
  return {
    id: randomUUID(),
    kind: 'assigned',
    actorId: hugo.id,
    session: { id, gymId, conceptId, start },
    count: 1,
    sessionIds: [id],
    parts: [{ kind: fields.kind ?? 'assigned', count: fields.count ?? 1 }],
    previousStart: null,
    read: false,
    createdAt: '2027-01-12T08:00:00.000Z',
    ...fields,
  };
}

export const aPush = (subject: PushSubject): Push => ({
  id: randomUUID(),
  title: 'News',
  body: 'Something happened',
  subject,
});

/** A push as expo-notifications hands it over. */
export const fromSystem = ({ id, title, body, subject }: Push) => ({
  request: { identifier: id, content: { title, body, data: subject } },
});

const { Navigator, Screen } = createNativeStackNavigator();
const Elsewhere = () => null;

/** The notification screens and PushHost, among empty stand-ins for the screens that they open. */
export async function openWithPush(screen = 'Tabs', gateway?: PushGateway) {
  const navigation = createNavigationContainerRef<any>();
  await renderOnPhone(
    <NavigationContainer ref={navigation}>
      <Navigator initialRouteName={screen} screenOptions={{ headerShown: false }}>
        <Screen name="Tabs" component={Bell} />
        <Screen name="Inbox" component={InboxScreen} />
        <Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        {['Session', 'Channel', 'Openings', 'Notice', 'Account'].map((name) => (
          <Screen key={name} name={name} component={Elsewhere} />
        ))}
      </Navigator>
      <PushHost gateway={gateway} />
    </NavigationContainer>,
  );
  await settle();
  return navigation;
}
