import type { GlyphName } from '@/components/common';
import { useUnreadTotal } from '@/store/chat/channels';
import type { Hue } from '@/theme';
import type { TabName } from '../types';

type WithFilled<Name> = Name extends `${infer Line}-fill` ? Line : never;

export interface Tab {
  icon: WithFilled<GlyphName>;
  hue: Hue;
  /** How many unread things lie behind the tab. Its imports join the first web bundle. */
  useBadge?: () => number;
}

/** In the order of the tab bar. */
const tabs: Record<TabName, Tab> = {
  MySessions: { icon: 'sessions', hue: 'blue' },
  Planning: { icon: 'planning', hue: 'teal' },
  Bank: { icon: 'bank', hue: 'orange' },
  Chat: { icon: 'chat', hue: 'green', useBadge: useUnreadTotal },
  More: { icon: 'more', hue: 'purple' },
};

export const shownTabs = (Object.keys(tabs) as TabName[]).map((name) => ({ ...tabs[name], name }));
