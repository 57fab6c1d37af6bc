import {
  useId,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors, type Hue } from '@/theme';
import { counterOf, Field, fieldBox, type FieldProps } from '../Field';
import { Icon, type GlyphName } from '../Icon';
import { IconButton } from '../IconButton';
import { styles } from './styles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: GlyphName;
  /** The icon's colour. */
  hue?: Hue;
  /** Hides the text, and adds a button that shows it. */
  password?: boolean;
  /** Shows a counter as the text nears this length. Unlike `maxLength`, it cuts nothing off. */
  limit?: number;
  /** In place of `limit`, for a field that is given no `value`. */
  counter?: string;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
  /** The field that Return moves on to. */
  next?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  icon,
  hue = 'grey',
  password,
  limit,
  counter,
  trailing,
  next,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const button = password ? (
    <IconButton
      plain
      hue="grey"
      icon={revealed ? 'eye-off' : 'eye'}
      label={t(revealed ? 'common.conceal' : 'common.reveal')}
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    trailing
  );

  return (
    <Field
      {...{ label, hideLabel, hint, error, grow, noteId }}
      counter={counter ?? counterOf(input.value, limit)}
    >
      <View style={fieldBox({ focused, invalid: !!error, disabled: input.editable === false })}>
        {icon && <Icon name={icon} tone={hue} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.muted}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...(next && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => next.current?.focus(),
          })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {!!button && <View style={styles.button}>{button}</View>}
      </View>
    </Field>
  );
}
