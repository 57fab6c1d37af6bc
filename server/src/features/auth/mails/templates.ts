import type { User } from '@inhopp/contract/directory';
import type { Mail } from '../../../platform/mail';
import { composeMail, type Recipient } from '../../../platform/mailLayout';
import { wording } from './wording';

/** An invite, for someone who has never signed in. */
export function temporaryPasswordMail(
  user: User,
  { chain, password, publicUrl }: { chain: string; password: string; publicUrl: string },
): Mail {
  const { invite, newPassword, details } = wording[user.language];
  const { subject, intro } = user.hasSignedIn ? newPassword : invite;
  return composeMail(user, {
    subject: subject(chain),
    intro: intro(chain),
    facts: [
      { label: details.email, value: user.email },
      { label: details.password, value: password, large: true },
    ],
    button: { label: details.open, url: `${publicUrl}/app/` },
    notes: [details.lasts, details.address(publicUrl)],
  });
}

export function codeMail(
  to: Recipient,
  kind: 'signInCode' | 'resetCode' | 'emailCode',
  code: string,
): Mail {
  const words = wording[to.language];
  const { subject, intro, notYou } = words[kind];
  return composeMail(to, {
    subject,
    intro,
    facts: [{ label: words.code, value: code, large: true }],
    notes: [words.codeLasts, notYou],
  });
}

/** To the old address. */
export function emailChangedMail(to: Recipient, newEmail: string): Mail {
  const { intro, ...content } = wording[to.language].emailChanged;
  return composeMail(to, { ...content, intro: intro(newEmail) });
}

export const twoStepOffMail = (to: Recipient): Mail =>
  composeMail(to, wording[to.language].twoStepOff);
