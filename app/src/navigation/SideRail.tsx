import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Mark, Row, Stack, Text } from '@/components/common';
import { useIsAdmin } from '@/store/signIn';
import { colors, layout, sizes, spacing } from '@/theme';
import { RailItem } from './RailItem';
import { openScreen } from './ref';
import { shownTabs } from './registry/tabs';
import { AdminRail } from './screenComponents';
import { type TabItemProps, useTab } from './useTab';

function RailTab({ tab, active }: TabItemProps): ReactElement {
  const { title, spoken, badge, icon } = useTab({ tab, active });

  return (
    <RailItem
      role="tab"
      aria-label={spoken}
      aria-selected={active}
      title={title}
      icon={icon}
      hue={tab.hue}
      active={active}
      onPress={() => openScreen(tab.name)}
    >
      <CountBadge count={badge} />
    </RailItem>
  );
}

export const SideRail = memo(function SideRail({ place }: { place: string }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();

  return (
    <Stack
      role="navigation"
      gap="none"
      style={[styles.rail, { paddingTop: useSafeAreaInsets().top }]}
    >
      <Row gap="sm" style={styles.brand}>
        <Mark />
        <Text variant="display">{t('common.appName')}</Text>
      </Row>
      <ScrollView>
        <Stack role="tablist" gap="none">
          {shownTabs.map((tab) => (
            <RailTab key={tab.name} tab={tab} active={tab.name === place} />
          ))}
        </Stack>
        {isAdmin && <AdminRail place={place} />}
      </ScrollView>
    </Stack>
  );
});

const styles = StyleSheet.create({
  rail: {
    minWidth: layout.rail,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderRightWidth: sizes.hairline,
    borderColor: colors.border,
  },
  brand: { paddingHorizontal: spacing.list, paddingVertical: spacing.lg },
});
