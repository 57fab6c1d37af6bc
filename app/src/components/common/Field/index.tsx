import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, hues, radii, row, sizes, spacing } from '@/theme';
import { Caption } from '../Caption';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shares a row's width with the fields beside it. */
  grow?: boolean;
}

interface Props extends FieldProps {
  counter?: string;
  /** Lets the control point to its hint or error. */
  noteId?: string;
  children: ReactNode;
}

const counterFrom = 0.75;

/** Nothing until the text nears its limit. */
export const counterOf = (text = '', limit = Infinity): string | undefined =>
  text.length >= limit * counterFrom ? `${text.length}/${limit}` : undefined;

/** The outlined box of a field. */
export function fieldBox(state: {
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
}): StyleProp<ViewStyle> {
  return [
    styles.box,
    state.disabled && styles.disabled,
    state.focused && styles.focused,
    state.invalid && styles.invalid,
  ];
}

/** Sets a label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  counter,
  noteId,
  children,
}: Props): ReactElement {
  const note = error || hint;

  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {!!(note || counter) && (
        <Row align="start">
          <Text
            key={error ? 'error' : 'hint'}
            id={noteId}
            role={error ? 'alert' : undefined}
            announcement={`${label}: ${error}`}
            variant="caption"
            tone={error ? 'red' : 'muted'}
            grow
          >
            {note}
          </Text>
          <Caption>{counter}</Caption>
        </Row>
      )}
    </Stack>
  );
}

export const styles = StyleSheet.create({
  box: {
    ...row(spacing.sm),
    minHeight: sizes.field,
    paddingHorizontal: spacing.list + spacing.xxs,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: hues.blue.fill,
    outlineColor: hues.blue.fill,
    outlineStyle: 'solid',
    outlineWidth: sizes.hairline,
  },
  invalid: { borderColor: hues.red.fill, outlineColor: hues.red.fill },
  disabled: { backgroundColor: colors.page },
});
