import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBar, Screen, type ScreenProps } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { useBackButton } from '@/hooks/navigation/useBackButton';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import type { ScreenName } from '@/navigation/types';

interface Props extends Omit<ScreenProps, 'banner' | 'refreshing' | 'onRefresh'> {
  /** What being offline means here, such as "changes sync later". */
  offlineDetail?: string;
  /** A wide screen shows the ways from here beside it, so it needs no way back there. */
  topLevelWhenWide?: boolean;
  /** Pull to refresh: pass a query's `refresh`. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen with its route's title, the way back unless it is a tab, and the Offline bar. */
export function Page({
  offlineDetail,
  topLevelWhenWide,
  onRefresh,
  ...screen
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = useRoute().name as ScreenName;
  const isTab = useNavigation().getState()?.type === 'tab';
  const wide = useWideLayout();
  const goBack = useGoBack();
  const online = useOnline();
  const pull = usePullToRefresh(onRefresh);
  useBackButton(screen.onBack);

  return (
    <Screen
      title={t(`titles.${name}`)}
      aboveTabs={isTab}
      onBack={isTab || (wide && topLevelWhenWide) ? undefined : goBack}
      {...pull}
      banner={!online && <OfflineBar detail={offlineDetail} />}
      {...screen}
    />
  );
}
