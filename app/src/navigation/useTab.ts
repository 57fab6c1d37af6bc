import { useTranslation } from 'react-i18next';
import type { GlyphName } from '@/components/common';
import { colors, hues } from '@/theme';
import type { Tab } from './registry/tabs';
import type { TabName } from './types';

export interface TabItemProps {
  tab: Tab & { name: TabName };
  active: boolean;
}

interface TabLook {
  title: string;
  spoken: string;
  badge: number;
  icon: GlyphName;
  iconColor: string;
  ground: string | undefined;
}

const noBadge = (): number => 0;

export function useTab({ tab, active }: TabItemProps): TabLook {
  const { t } = useTranslation();
  const { name, icon, hue, useBadge = noBadge } = tab;
  const badge = useBadge();
  const title = t(`titles.${name}`);

  return {
    title,
    badge,
    spoken: badge ? t('frame.tabWithUnread', { title, count: badge }) : title,
    icon: active ? `${icon}-fill` : icon,
    iconColor: active ? hues[hue].fill : colors.muted,
    ground: active ? hues[hue].tint : undefined,
  };
}
