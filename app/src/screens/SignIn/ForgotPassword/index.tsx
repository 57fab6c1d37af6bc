import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandBackdrop, Caption, Notice } from '@/components/common';
import { LanguageSwitch, Loaded } from '@/components/features/frame';
import { useResource } from '@/store/loader';
import { aboutServer } from '@/store/signInCodes';
import { BackToSignIn } from '../BackToSignIn';
import { EmailStep } from './EmailStep';
import { NewPasswordStep } from './NewPasswordStep';

function ResetByMail(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  return sentTo ? <NewPasswordStep email={sentTo} /> : <EmailStep onSent={setSentTo} />;
}

function ResetByAdmin(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'signIn.reset.withoutMail' });

  return (
    <>
      <Notice icon="admin" title={t('title')} text={t('text')} />
      <Caption>{t('onlyAdmin')}</Caption>
    </>
  );
}

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <BrandBackdrop title={t('titles.ForgotPassword')} corner={<LanguageSwitch />}>
      <Loaded query={useResource(aboutServer)} spinner>
        {({ mail }) => (mail ? <ResetByMail /> : <ResetByAdmin />)}
      </Loaded>
      <BackToSignIn />
    </BrandBackdrop>
  );
}
