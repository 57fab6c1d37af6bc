// Every other screen, exported under the name of its route.
export { EventFormScreen as EventForm } from '@/screens/Events/EventFormScreen';
export { EventsScreen as Events } from '@/screens/Events/EventsScreen';
export { InboxScreen as Inbox } from '@/screens/Inbox/InboxScreen';
export { NotificationSettingsScreen as NotificationSettings } from '@/screens/Inbox/NotificationSettingsScreen';
export { MoreScreen as More } from '@/screens/More/MoreScreen';
export { ServerAddressScreen as ServerAddress } from '@/screens/SignIn/ServerAddressScreen';
export { OpeningsScreen as Openings } from '@/screens/Openings/OpeningsScreen';
export { SessionScreen as Session } from '@/screens/Session/SessionScreen';
export { TimeAwayScreen as TimeAway } from '@/screens/TimeAway/TimeAwayScreen';
