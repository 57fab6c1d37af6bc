import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/common';
import { styles as field } from '@/components/common/Field';
import { useQuickText } from '@/hooks/forms/useQuickText';
import { colors } from '@/theme';
import { roomForUnit, styles } from './styles';

interface Props extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  invalid: boolean;
}

function InlineInput({ value, onChangeText, invalid, style, ...input }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const text = useQuickText(value, onChangeText);

  return (
    <TextInput
      {...input}
      {...text}
      aria-invalid={invalid}
      autoComplete="off"
      enterKeyHint="done"
      placeholderTextColor={colors.muted}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        text.onBlur?.();
      }}
      style={[
        styles.input,
        !value && styles.empty,
        style,
        focused && field.focused,
        invalid && field.invalid,
      ]}
    />
  );
}

/** Reads as a heading until it has the focus, and wraps like one. */
export function InlineTitle(input: Props): ReactElement {
  return (
    <View style={styles.titleHolder}>
      {/* A browser's text box does not grow, so an unseen copy of the text gives it its height. */}
      <Text aria-hidden style={[styles.input, styles.title, styles.unseen]}>
        {input.value}
      </Text>
      <InlineInput
        {...input}
        multiline
        blurOnSubmit
        scrollEnabled={false}
        style={[styles.title, styles.overlaid]}
      />
    </View>
  );
}

export function InlineNumber({ unit, ...input }: Props & { unit: string }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.numberHolder}>
      <InlineInput
        {...input}
        inputMode="numeric"
        selectTextOnFocus
        style={[styles.number, roomForUnit(fontScale)]}
      />
      <View aria-hidden style={styles.unit}>
        <Text variant="badge" tone="muted">
          {unit}
        </Text>
      </View>
    </View>
  );
}
