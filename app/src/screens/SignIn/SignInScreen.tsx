import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  BrandBackdrop,
  Button,
  Caption,
  Divider,
  IconCircle,
  Notice,
  Row,
  Stack,
  TextLink,
} from '@/components/common';
import { CurrentPasswordField } from '@/components/features/account/CurrentPasswordField';
import { EmailField } from '@/components/features/account/EmailField';
import { LanguageSwitch } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import type { RouteProps } from '@/navigation/types';
import { explainIssues } from '@/store/failures';
import { asksForServer } from '@/store/server';
import { signIn, useSignIn } from '@/store/signIn';
import { setTypedEmail, useTypedEmail } from '@/store/signInCodes';

export function SignInScreen({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const endedBecause = useSignIn((state) => state.endedBecause);
  const { email } = useTypedEmail();
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextInput>(null);

  const submit = useAction(
    async () => {
      if ((await signIn({ email, password })) === 'codeRequired') navigation.navigate('SignInCode');
    },
    { inline: true, worksOffline: true },
  );
  // The server checks these fields, which keeps zod out of the first web bundle.
  const errors = explainIssues(submit.failure?.issues ?? []);

  return (
    <BrandBackdrop title={t('signIn.title')} corner={<LanguageSwitch />}>
      {endedBecause && <Notice kind="info" text={t(`refusals.${endedBecause}`)} />}
      <EmailField
        value={email}
        onChangeText={setTypedEmail}
        error={errors.email}
        next={passwordField}
      />
      <CurrentPasswordField
        ref={passwordField}
        value={password}
        onChangeText={setPassword}
        error={errors.password}
        onSubmitEditing={() => submit.run()}
      />
      {submit.failure?.issues.length === 0 && <Notice kind="error" text={submit.error} />}
      <Button label={t('signIn.submit')} busy={submit.busy} onPress={submit.run} />
      <Stack gap="none" align="center">
        <TextLink
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        {asksForServer && (
          <TextLink
            label={t('signIn.server.change')}
            onPress={() => navigation.navigate('ServerAddress')}
          />
        )}
      </Stack>
      <Divider />
      <Row>
        <IconCircle icon="gym" hue="blue" />
        <Caption grow>{t('signIn.accountsNote')}</Caption>
      </Row>
    </BrandBackdrop>
  );
}
