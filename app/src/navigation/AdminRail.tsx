import { CommonActions, type NavigationState, type PartialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/common';
import { dailyAdminRows } from '@/screens/More/rows';
import { spacing } from '@/theme';
import { RailItem } from './RailItem';
import { navigationRef } from './ref';

/** Like a tab, it closes the screens that were open, and keeps its own state. */
function openOverTabs(name: string): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const route = state.routes.find((open) => open.name === name) ?? { name };
  const routes = [...state.routes.slice(0, 1), route];
  navigationRef.dispatch(
    CommonActions.reset({ index: 1, routes } as PartialState<NavigationState>),
  );
}

export function AdminRail({ place }: { place: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="label" tone="muted" style={styles.heading}>
        {t('frame.admin')}
      </Text>
      {dailyAdminRows.map(({ screen, icon, Badge }) => (
        <RailItem
          key={screen}
          role="link"
          aria-current={screen === place ? 'page' : undefined}
          title={t(`titles.${screen}`)}
          icon={icon}
          hue="purple"
          active={screen === place}
          onPress={() => openOverTabs(screen)}
        >
          {Badge && <Badge />}
        </RailItem>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.list, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
