import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listContent } from '@/components/common';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { colors, layout, sizes } from '@/theme';
import { ChannelList } from './ChannelList';

interface Props {
  openId?: string;
  children: ReactNode;
}

/** On a wide screen, the channels stand to the left of the page. */
export function BesideChannels({ openId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={styles.panes}>
      {wide && (
        <View
          role="navigation"
          aria-label={t('chat.channels')}
          style={[styles.channels, { paddingTop: top, paddingBottom: bottom }]}
        >
          <ScrollView contentContainerStyle={listContent}>
            <ChannelList openId={openId} />
          </ScrollView>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  channels: {
    width: layout.sidePane,
    borderRightWidth: sizes.hairline,
    borderColor: colors.border,
  },
});
