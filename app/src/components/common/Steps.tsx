import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';
import type { GlyphName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Step {
  /** What stands between *asterisks* is bold. */
  text: string;
  /** What to look for on the screen. */
  icon?: GlyphName;
}

/** Numbered directions for something that is done outside the app. */
export function Steps({ steps }: { steps: Step[] }): ReactElement {
  return (
    <Stack role="list" style={styles.well}>
      {steps.map(({ text, icon }, index) => (
        <Row key={text} role="listitem">
          <IconCircle size="sm" text={index + 1} />
          <Text grow style={styles.text}>
            {text.split('*').map((part, at) => (
              <Text key={at} bold={at % 2 === 1}>
                {part}
              </Text>
            ))}
          </Text>
          {icon && <IconCircle size="sm" hue="grey" icon={icon} />}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise hang the space after a line's last word outside the box.
  text: Platform.select<object>({ web: { whiteSpace: 'normal' }, default: {} }),
  well: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
