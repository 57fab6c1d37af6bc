import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Mark, Row, Stack, Tappable, Text } from '@/components/common';
import { colors, layout, radii, row, sizes, spacing } from '@/theme';
import { openScreen } from './ref';
import { shownTabs } from './registry/tabs';
import { type TabItemProps, useTab } from './useTab';

function RailItem(props: TabItemProps): ReactElement {
  const { title, spoken, badge, icon, ink, ground } = useTab(props);

  return (
    <Tappable
      role="tab"
      aria-label={spoken}
      aria-selected={props.active}
      onPress={() => openScreen(props.tab.name)}
      style={[styles.item, { backgroundColor: ground }]}
    >
      <Icon name={icon} size="lg" color={ink} />
      <Text variant="medium" color={ink} grow>
        {title}
      </Text>
      <CountBadge count={badge} />
    </Tappable>
  );
}

export const SideRail = memo(function SideRail({
  activeTab = shownTabs[0]?.name,
}: {
  activeTab?: string;
}): ReactElement {
  const { t } = useTranslation();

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
      <Stack role="tablist" gap="none">
        {shownTabs.map((tab) => (
          <RailItem key={tab.name} tab={tab} active={tab.name === activeTab} />
        ))}
      </Stack>
    </Stack>
  );
});

const styles = StyleSheet.create({
  rail: {
    minWidth: layout.rail,
    paddingHorizontal: spacing.list,
    backgroundColor: colors.surface,
    borderRightWidth: sizes.hairline,
    borderColor: colors.border,
  },
  brand: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  item: {
    ...row(spacing.sm),
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.list,
    borderRadius: radii.md,
  },
});
