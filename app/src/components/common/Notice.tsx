import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hues, radii, spacing } from '@/theme';
import { Announcement } from './Announcement';
import { Icon, type GlyphName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

export const noticeKinds = {
  info: { hue: 'blue', icon: 'info' },
  success: { hue: 'green', icon: 'check-circle' },
  warning: { hue: 'yellow', icon: 'warning' },
  error: { hue: 'red', icon: 'error' },
  neutral: { hue: 'grey', icon: 'info' },
} as const;

interface Props {
  kind?: keyof typeof noticeKinds;
  icon?: GlyphName;
  title?: string;
  text?: string | null;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  /** Screen readers say it as it appears. An error always is. */
  live?: boolean;
}

/** Without a title or a text it takes no room. */
export function Notice({
  kind = 'info',
  icon,
  title,
  text,
  action,
  live = kind === 'error',
}: Props): ReactElement | null {
  if (!title && !text) return null;
  const { tint, edge } = hues[noticeKinds[kind].hue];

  return (
    <Row
      role={live ? 'alert' : undefined}
      gap="sm"
      align="start"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      {live && <Announcement text={[title, text].filter(Boolean).join('. ')} />}
      <Icon name={icon ?? noticeKinds[kind].icon} color={edge} />
      <Stack gap="xxs" grow>
        {!!title && (
          <Text variant="strong" color={edge}>
            {title}
          </Text>
        )}
        {!!text && <Text color={edge}>{text}</Text>}
        {action && <TextLink {...action} icon="arrow-right" color={edge} style={styles.action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.list, borderRadius: radii.sm },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.list },
});
