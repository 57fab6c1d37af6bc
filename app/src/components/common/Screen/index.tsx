import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/layout/useBottomInset';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { hues, layout, sizes, spacing } from '@/theme';
import { FormScroll } from '../FormScroll';
import { KeyboardSafe } from '../KeyboardSafe';
import { Body } from './Body';
import { styles } from './styles';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface ScreenProps extends TitleBarProps {
  /** Segments, search or chips: in the white header, under the title. */
  belowHeader?: ReactNode;
  /** Replaces the white header, and stands on the page's own colour. */
  header?: ReactNode;
  /** Spans the page under the header, as the offline bar does. */
  banner?: ReactNode;
  /** Turn off for a body that scrolls by itself, and give that list `listContent`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** How much of a wide screen to use. */
  span?: 'column' | 'twoColumns' | 'full';
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** The tab bar already keeps such a screen clear of the home bar. */
  aboveTabs?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
  children?: ReactNode;
}

/** The `contentContainerStyle` that spaces a list like a scrolling screen. */
export const listContent = styles.content;
export const listContentWithFab = [styles.content, styles.clearOfFab];

export function Screen({
  belowHeader,
  header,
  banner,
  scroll = true,
  scrollRef,
  span = 'column',
  footer,
  fab,
  aboveTabs,
  refreshing = false,
  onRefresh,
  children,
  ...titleBar
}: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // On a tablet the tabs stand at the side.
  const wide = useWideLayout();
  const clearOfHomeBar = { paddingBottom: aboveTabs && !wide ? 0 : bottomInset };
  const bodyInset = !footer && clearOfHomeBar;
  const column = span !== 'full' && [styles.centred, { maxWidth: layout[span] }];
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      colors={[hues.blue.fill]}
      tintColor={hues.blue.fill}
    />
  );

  return (
    <KeyboardSafe role="main" style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      <View style={[!header && styles.whiteHeader, { paddingTop: top }]}>
        <View style={[styles.gutters, column]}>
          {header ? <View style={styles.ownHeader}>{header}</View> : <TitleBar {...titleBar} />}
          {!!belowHeader && <View style={styles.belowHeader}>{belowHeader}</View>}
        </View>
      </View>
      {banner}
      <Body
        bottomInset={
          (footer ? 0 : clearOfHomeBar.paddingBottom) + (fab ? sizes.fab + spacing.md : 0)
        }
      >
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrolled, bodyInset]}
          >
            <View style={[fab ? listContentWithFab : listContent, column]}>{children}</View>
          </FormScroll>
        ) : (
          <View style={[styles.body, column, bodyInset]}>{children}</View>
        )}
        {!!fab && (
          <View style={[styles.fabLayer, bodyInset]}>
            <View style={[styles.fab, column]}>{fab}</View>
          </View>
        )}
      </Body>
      {!!footer && (
        <View style={[styles.footer, clearOfHomeBar]}>
          <View style={[styles.footerContent, column]}>{footer}</View>
        </View>
      )}
    </KeyboardSafe>
  );
}
