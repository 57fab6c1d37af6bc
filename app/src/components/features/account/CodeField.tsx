import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text, TextField, TextLink } from '@/components/common';
import { spacing, textStyles } from '@/theme';

interface Props extends Partial<ComponentProps<typeof TextField>> {
  /** The code has letters too, so the number pad will not do. */
  letters?: boolean;
}

export function CodeField({ letters, ...field }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('signIn.code.digits')}
      inputMode={letters ? 'text' : 'numeric'}
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      selectTextOnFocus
      style={styles.code}
      {...field}
    />
  );
}

/** Asks for the authenticator's code, and offers a recovery code in its place. */
export function TwoStepCodeField({ prompt, ...field }: Props & { prompt: string }): ReactElement {
  const { t } = useTranslation();
  const [recovering, setRecovering] = useState(false);
  const label = t(recovering ? 'signIn.code.recovery' : 'signIn.code.digits');

  function toggle(): void {
    setRecovering(!recovering);
    field.onChangeText?.('');
  }

  return (
    <Stack gap="none">
      <Text tone="muted" aria-live="polite" style={styles.prompt}>
        {recovering ? t('signIn.code.recoveryText') : prompt}
      </Text>
      {/* A new field, because an open keyboard does not change its type. */}
      <CodeField key={label} label={label} letters={recovering} autoFocus {...field} />
      <TextLink
        label={t(recovering ? 'signIn.code.useDigits' : 'signIn.code.useRecovery')}
        onPress={toggle}
        style={styles.toggle}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { ...textStyles.codeInput, textAlign: 'center' },
  prompt: { marginBottom: spacing.md },
  toggle: { alignSelf: 'center', marginBottom: -spacing.sm },
});
