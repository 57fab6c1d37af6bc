import type { Push } from '@inhopp/contract/notifications';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, IconButton, IconCircle, Row, Stack, Text } from '@/components/common';
import { timing } from '@/config/timing';
import { layout, shadows, sizes, spacing } from '@/theme';
import { lookOf, topicLooks } from '../looks';

interface Props {
  push: Push;
  onOpen: () => void;
  /** Also called after a few seconds. */
  onClose: () => void;
}

export function PushBanner({
  push: { title, body, subject },
  onOpen,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const look = 'notice' in subject ? lookOf(subject.notice) : topicLooks.chat;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(onClose, timing.pushBanner);
    return () => clearTimeout(timer);
  }, [title, body, onClose]);

  return (
    <View role="status" testID="push-banner" style={[styles.place, { top }]}>
      <Card
        compact
        animated
        outline={look.hue}
        style={styles.banner}
        onPress={onOpen}
        action={<IconButton plain icon="close" label={t('inbox.dismiss')} onPress={onClose} />}
      >
        <Row>
          <IconCircle {...look} ground="solid" />
          <Stack gap="none" grow>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={3}>
              {body}
            </Text>
          </Stack>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Under the header, so that the way back, the bell and any toast stay in view.
  place: {
    position: 'absolute',
    right: 0,
    width: '100%',
    maxWidth: layout.dialog,
    marginTop: sizes.header,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: shadows.raised,
});
