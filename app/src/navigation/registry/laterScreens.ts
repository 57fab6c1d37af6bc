// Every other screen, exported under the name of its route.
export { AccountScreen as Account } from '@/screens/Account/AccountScreen';
export { ChangePasswordScreen as ChangePassword } from '@/screens/Account/ChangePasswordScreen';
export { DeleteAccountScreen as DeleteAccount } from '@/screens/Account/DeleteAccountScreen';
export { EventFormScreen as EventForm } from '@/screens/Events/EventFormScreen';
export { EventsScreen as Events } from '@/screens/Events/EventsScreen';
export { InboxScreen as Inbox } from '@/screens/Inbox/InboxScreen';
export { NotificationSettingsScreen as NotificationSettings } from '@/screens/Inbox/NotificationSettingsScreen';
export { MoreScreen as More } from '@/screens/More/MoreScreen';
export { ServerAddressScreen as ServerAddress } from '@/screens/SignIn/ServerAddressScreen';
export { OpeningsScreen as Openings } from '@/screens/Openings/OpeningsScreen';
export { SessionScreen as Session } from '@/screens/Session/SessionScreen';
export { TimeAwayScreen as TimeAway } from '@/screens/TimeAway/TimeAwayScreen';
export { ForgotPasswordScreen as ForgotPassword } from '@/screens/SignIn/ForgotPassword';
export { MoreScreen as More } from '@/screens/More/MoreScreen';
export { ServerAddressScreen as ServerAddress } from '@/screens/SignIn/ServerAddressScreen';
export { SignInCodeScreen as SignInCode } from '@/screens/SignIn/SignInCodeScreen';
export { TwoStepScreen as TwoStep } from '@/screens/Account/TwoStep';
