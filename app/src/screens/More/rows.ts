import type { ComponentType } from 'react';
import type { GlyphName } from '@/components/common';
import type { StackParams } from '@/navigation/types';
import type { Hue } from '@/theme';
import { AttentionBadge } from './AttentionBadge';
import { UpcomingEventsPill } from './UpcomingEventsPill';

type PlainScreen = {
  [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
}[keyof StackParams];

export interface MoreRow {
  screen: PlainScreen;
  icon: GlyphName;
  hue: Hue;
  /** Stands after the title, such as a count. */
  Badge?: ComponentType;
}

export const memberRows: MoreRow[] = [
  { screen: 'Events', icon: 'event', hue: 'pink', Badge: UpcomingEventsPill },
  { screen: 'TimeAway', icon: 'sun', hue: 'yellow' },
  { screen: 'MyHours', icon: 'clock', hue: 'green' },
  { screen: 'Calendar', icon: 'calendar', hue: 'teal' },
  { screen: 'NotificationSettings', icon: 'bell', hue: 'blue' },
];

/** On a wide screen these stand in the rail instead. */
export const dailyAdminRows: MoreRow[] = [
  { screen: 'Attention', icon: 'alarm', hue: 'red', Badge: AttentionBadge },
  { screen: 'Coaches', icon: 'team', hue: 'green' },
  { screen: 'Hours', icon: 'clock', hue: 'orange' },
];

export const otherAdminRows: MoreRow[] = [
  { screen: 'Gyms', icon: 'gym', hue: 'teal' },
  { screen: 'UndoTimetable', icon: 'undo', hue: 'yellow' },
  { screen: 'ServerStatus', icon: 'server', hue: 'blue' },
];
