import type { Scope } from '@inhopp/contract/sessions';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  MySessions: { date?: string } | undefined;
  Planning: { gymId?: string; date?: string } | undefined;
  Bank: { view?: 'shared' | 'mine' } | undefined;
  Chat: undefined;
  More: undefined;
};

export interface HoursParams {
  from?: string;
  to?: string;
  gymId?: string;
}

export type StackParams = {
  Session: { id: string };
  SessionForm: { id?: string; gymId?: string; date?: string } | undefined;
  Openings: { show?: 'myRequests' } | undefined;
  Calendar: undefined;
  TimeAway: undefined;
  Attention: { show?: 'soon' | 'later' } | undefined;
  CloseDays: { gymId?: string } | undefined;
  ImportTimetable: { gymId?: string } | undefined;
  CopyWeek: { gymId?: string } | undefined;
  ExportTimetable: { gymId?: string } | undefined;
  UndoTimetable: { batchId?: string } | undefined;
  Lead: { id: string };
  Rehearse: { id: string };
  PlanEditor:
    | { id?: string; draftId?: string; conceptId?: string; sessionId?: string; scope?: Scope }
    | undefined;
  BankPlan: { id: string };
  Channel: { id: string; position?: number };
  Inbox: undefined;
  Notice: { id: string };
  NotificationSettings: undefined;
  Events: undefined;
  EventForm: { id?: string; gymId?: string } | undefined;
  Account: undefined;
  ChangePassword: undefined;
  TwoStep: undefined;
  DeleteAccount: undefined;
  Coaches: undefined;
  Coach: { id?: string; view?: 'overview' | 'settings' } | undefined;
  Hours: HoursParams | undefined;
  MyHours: Omit<HoursParams, 'gymId'> | undefined;
  CoachHours: HoursParams & { id: string };
  Settle: HoursParams | undefined;
  InviteMany: { gymId?: string } | undefined;
  Gyms: undefined;
  ServerStatus: undefined;

  SignIn: undefined;
  SignInCode: undefined;
  ForgotPassword: undefined;
  Setup: { code?: string } | undefined;
  ServerAddress: undefined;
};

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };
export type ScreenParams = TabParams & StackParams;
export type ScreenName = keyof ScreenParams;
export type TabName = keyof TabParams;

/** The `route` and `navigation` that a screen is given. */
export type RouteProps<Name extends ScreenName> = Name extends TabName
  ? CompositeScreenProps<BottomTabScreenProps<TabParams, Name>, NativeStackScreenProps<RootParams>>
  : NativeStackScreenProps<RootParams, Name & keyof RootParams>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootParams {}
  }
}
