import { limits } from '@inhopp/contract/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandBackdrop, Button, Notice } from '@/components/common';
import { TwoStepCodeField } from '@/components/features/account/CodeField';
import { LanguageSwitch } from '@/components/features/frame';
import { useCodeForm } from '@/hooks/account/useCodeForm';
import { useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { useSignIn } from '@/store/signIn';
import { aboutServer, mailSignInCode, signInWithCode, useTypedEmail } from '@/store/signInCodes';
import { BackToSignIn } from './BackToSignIn';

function Expired(): ReactElement {
  const { t } = useTranslation();
  return <Notice kind="error" text={t('refusals.challenge_expired')} />;
}

function CodeForm({ challenge }: { challenge: string }): ReactElement {
  const { t } = useTranslation();
  const email = useTypedEmail((typed) => typed.email.trim());
  const sendsMail = useResource(aboutServer).data?.mail;
  const [mailed, setMailed] = useState(false);
  const code = useCodeForm((typed) => signInWithCode(challenge, typed));
  const mail = useAction(
    async () => {
      await mailSignInCode(challenge);
      if (mailed) toast.success(t('signIn.code.newOneSent'));
      setMailed(true);
    },
    { inline: true, worksOffline: true },
  );

  if ([code, mail].some(({ failure }) => failure?.code === 'challenge_expired')) return <Expired />;

  return (
    <>
      <TwoStepCodeField
        {...code.field}
        prompt={
          mailed
            ? t('signIn.code.mailed', { email, minutes: limits.codeMinutes })
            : t('signIn.code.text')
        }
      />
      <Button label={t('signIn.code.submit')} busy={code.busy} onPress={code.submit} />
      {sendsMail && (
        <Button
          variant="secondary"
          icon="mail"
          label={t(mailed ? 'signIn.code.sendNew' : 'signIn.code.mailMe')}
          busy={mail.busy}
          onPress={mail.run}
        />
      )}
      <Notice kind="error" text={mail.error} />
    </>
  );
}

export function SignInCodeScreen(): ReactElement {
  const { t } = useTranslation();
  // Kept, so that the screen does not call it expired on its way out after signing in.
  const [challenge] = useState(useSignIn((state) => state.challenge));

  return (
    <BrandBackdrop title={t('titles.SignInCode')} corner={<LanguageSwitch />}>
      {challenge ? <CodeForm challenge={challenge} /> : <Expired />}
      <BackToSignIn />
    </BrandBackdrop>
  );
}
