import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { StackParams, TabName } from './types';

/** The screens that have their own entry in an admin's rail. On a phone they lie under More. */
const adminPlaces = ['Attention', 'Coaches', 'Hours'] as const;

type AdminPlace = (typeof adminPlaces)[number];
type Place = TabName | AdminPlace;

const isAdminPlace = (name: string): name is AdminPlace =>
  adminPlaces.some((place) => place === name);

/** A screen that is not named here, such as a session, belongs to where it was opened from. */
const screensAt: Record<Place, (keyof StackParams)[]> = {
  MySessions: ['Openings'],
  Planning: [
    'SessionForm',
    'CloseDays',
    'ImportTimetable',
    'CopyWeek',
    'ExportTimetable',
    'UndoTimetable',
  ],
  Bank: ['BankPlan', 'PlanEditor', 'Rehearse'],
  Chat: ['Channel'],
  More: [
    'Account',
    'ChangePassword',
    'TwoStep',
    'DeleteAccount',
    'NotificationSettings',
    'Events',
    'EventForm',
    'TimeAway',
    'MyHours',
    'Calendar',
    'Gyms',
    'ServerStatus',
  ],
  Attention: ['Attention'],
  Coaches: ['Coaches', 'Coach', 'InviteMany'],
  Hours: ['Hours', 'CoachHours', 'Settle'],
};

const placeOf = (screen: string): Place | undefined =>
  (Object.keys(screensAt) as Place[]).find((place) =>
    screensAt[place].some((name) => name === screen),
  );

export function tabOf(screen: string): TabName | undefined {
  const place = placeOf(screen);
  return place && isAdminPlace(place) ? 'More' : place;
}

/** Where the user is, given the stack with the tabs at its bottom. */
export function currentPlace(tabs: Route<string>, above: Route<string>[]): string {
  const places = above.flatMap(({ name }) => placeOf(name) ?? []);
  return places.at(-1) ?? getFocusedRouteNameFromRoute(tabs) ?? 'MySessions';
}
