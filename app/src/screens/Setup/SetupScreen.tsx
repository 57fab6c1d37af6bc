import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandBackdrop, Button, Caption, Card, Text } from '@/components/common';
import { LanguageSwitch, Loaded } from '@/components/features/frame';
import type { RouteProps } from '@/navigation/types';
import { isRefusal } from '@/store/failures';
import { useResource } from '@/store/loader';
import { setupCode } from '@/store/setup';
import { useSignIn } from '@/store/signIn';
import { SetupSteps } from './SetupSteps';
import { SignOutFirst } from './SignOutFirst';

function SetupLink({
  route,
  navigation,
  signedIn,
}: RouteProps<'Setup'> & { signedIn: boolean }): ReactElement {
  const { t } = useTranslation();
  const code = route.params?.code || null;
  const query = useResource(setupCode, code);

  if (code && !isRefusal(query.error, 'setup_code_invalid')) {
    return (
      <BrandBackdrop corner={<LanguageSwitch />}>
        <Loaded query={query} spinner>
          {() => (signedIn ? <SignOutFirst /> : <SetupSteps code={code} />)}
        </Loaded>
      </BrandBackdrop>
    );
  }
  return (
    <BrandBackdrop
      title={t(code ? 'setup.linkSpent' : 'setup.linkMissing')}
      corner={<LanguageSwitch />}
    >
      {!signedIn && <Text>{t('setup.alreadySetUp')}</Text>}
      <Button
        label={t(signedIn ? 'setup.signedIn.goOn' : 'signIn.submit')}
        onPress={() => navigation.popTo(signedIn ? 'Tabs' : 'SignIn')}
      />
      <Text>{t('setup.newLink')}</Text>
      <Card tint="grey" compact>
        <Text variant="strong" selectable>
          npm run inhopp setup-link
        </Text>
      </Card>
      <Caption>{t('setup.installedCommand', { command: 'inhopp setup-link' })}</Caption>
    </BrandBackdrop>
  );
}

export function SetupScreen(props: RouteProps<'Setup'>): ReactElement {
  const signedIn = useSignIn(({ me }) => !!me);
  // Signing out drops all that was fetched, so the link is checked afresh.
  return <SetupLink key={String(signedIn)} {...props} signedIn={signedIn} />;
}
