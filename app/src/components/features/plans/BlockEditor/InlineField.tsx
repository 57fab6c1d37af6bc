import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/common';
import { colors } from '@/theme';
import { roomForUnit, styles } from './styles';

interface Props extends TextInputProps {
  /** Makes it a short number field, with this after the number. */
  unit?: string;
  invalid: boolean;
}

/** A field that reads as text until it has the focus. */
export function InlineField({ unit, invalid, ...input }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const { fontScale } = useWindowDimensions();

  return (
    <View style={unit ? styles.numberHolder : styles.textHolder}>
      <TextInput
        {...input}
        aria-invalid={invalid}
        autoComplete="off"
        enterKeyHint="done"
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          !input.value && styles.empty,
          !!unit && [styles.number, roomForUnit(fontScale)],
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      />
      {!!unit && (
        <View aria-hidden style={styles.unit}>
          <Text variant="badge" tone="muted">
            {unit}
          </Text>
        </View>
      )}
    </View>
  );
}
