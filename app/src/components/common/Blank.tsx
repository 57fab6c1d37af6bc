import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout, spacing, type Hue } from '@/theme';
import { Button } from './Button';
import type { GlyphName } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: GlyphName;
  hue?: Hue;
  title: string;
  /** What to do next. */
  text?: string;
  action?: ComponentProps<typeof Button>;
  otherAction?: ComponentProps<typeof Button>;
}

/** Stands where a list has nothing to show. */
export function Blank({ icon, hue, title, text, action, otherAction }: Props): ReactElement {
  return (
    <Stack gap="md" align="center" justify="center" style={styles.blank}>
      <IconCircle icon={icon} hue={hue} size="xl" />
      <Stack gap="xs" style={styles.texts}>
        <Text variant="heading" align="center" heading={2}>
          {title}
        </Text>
        {!!text && (
          <Text tone="muted" align="center">
            {text}
          </Text>
        )}
      </Stack>
      {action && <Button variant="blue" compact {...action} />}
      {otherAction && <Button variant="secondary" compact {...otherAction} />}
    </Stack>
  );
}

export function NoMatches(advice: Pick<Props, 'text' | 'action'>): ReactElement {
  const { t } = useTranslation();
  return <Blank icon="search" hue="grey" title={t('common.noMatches')} {...advice} />;
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, padding: spacing.lg },
  texts: { width: '100%', maxWidth: layout.dialog },
});
