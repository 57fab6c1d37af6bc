import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useEntrance } from '@/hooks/layout/useEntrance';
import { colors, hues, layout, radii, row, shadows, spacing } from '@/theme';
import { Icon } from './Icon';
import { noticeKinds } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface Props {
  text: string;
  title?: string;
  kind?: keyof typeof noticeKinds;
  action?: { label: string; onPress: () => void };
}

/** A short word on what just happened. Its host places it and takes it away. */
export function Toast({ text, title, kind = 'success', action }: Props): ReactElement {
  const entrance = useEntrance(spacing.md);

  // Browsers announce it by its role. Phones need to be told.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <Animated.View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.toast, !action && styles.untouchable, { transform: entrance.transform }]}
    >
      <Icon name={noticeKinds[kind].icon} color={hues[noticeKinds[kind].hue].bright} />
      <Stack gap="none" style={styles.texts}>
        {!!title && (
          <Text variant="strong" tone="inverse">
            {title}
          </Text>
        )}
        <Text variant="medium" tone="inverse">
          {text}
        </Text>
      </Stack>
      {action && <TextLink {...action} color={hues.blue.bright} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...row(spacing.list),
    maxWidth: layout.dialog,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    ...shadows.raised,
  },
  untouchable: { pointerEvents: 'none' },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.list },
});
