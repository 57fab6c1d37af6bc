import type {
  Deletion,
  EmailChange,
  PasswordChange,
  Profile,
  TwoStepSetup,
} from '@inhopp/contract/account';
import type { Language } from '@inhopp/contract/choices';
import type { User } from '@inhopp/contract/directory';
import { asRequestError, RequestError } from '@/api/requestError';
import { accountApi } from '@/api/services/account';
import { showLanguage, t } from '@/i18n';
import { checkServer } from '@/services/connectivity';
import { shareDownload } from '@/services/shareFile';
import { toast } from './feedback';
import { defineResource } from './loader';
import { currentUser, putMe, signOut } from './signIn';

/** For what the server has just confirmed, without waiting for the socket to say it too. */
function patchMe(changes: Partial<User>): void {
  const me = currentUser();
  if (me) putMe({ ...me, ...changes });
}

export async function changeProfile(profile: Profile): Promise<void> {
  putMe(await accountApi.changeProfile(profile));
}

/** Switches at once, and back again if it cannot be saved. */
export async function changeLanguage(language: Language): Promise<void> {
  showLanguage(language);
  try {
    await changeProfile({ language });
  } finally {
    showLanguage(currentUser()?.language ?? language);
  }
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await accountApi.changePassword(change);
  patchMe({ passwordIsTemporary: false });
}

export async function changeEmail(change: EmailChange): Promise<'changed' | 'codeRequired'> {
  const { codeRequired, user } = await accountApi.changeEmail(change);
  putMe(user);
  return codeRequired ? 'codeRequired' : 'changed';
}

export async function confirmEmail(code: string): Promise<void> {
  putMe(await accountApi.confirmEmail(code));
}

export async function replaceRecoveryCodes(password: string): Promise<string[]> {
  return (await accountApi.replaceRecoveryCodes(password)).recoveryCodes;
}

export interface PendingTwoStep extends TwoStepSetup {
  /** Resolves with the recovery codes. */
  confirm: (code: string) => Promise<string[]>;
}

export async function startTwoStep(password: string): Promise<PendingTwoStep> {
  let answerWasLost = false;

  async function confirm(code: string): Promise<string[]> {
    const codes = await accountApi.confirmTwoStep(code).then(
      ({ recoveryCodes }) => recoveryCodes,
      (thrown: unknown) => {
        const error = asRequestError(thrown);
        answerWasLost ||= !!error.lost;
        // An earlier code turned it on, and its recovery codes never arrived.
        const isOn = error.code === 'two_step_already_on' && answerWasLost;
        if (isOn || error.code === 'already_done') return replaceRecoveryCodes(password);
        throw error;
      },
    );
    patchMe({ twoStep: true });
    return codes;
  }

  return { ...(await accountApi.startTwoStep(password)), confirm };
}

export async function turnOffTwoStep(password: string): Promise<void> {
  await accountApi.turnOffTwoStep(password);
  patchMe({ twoStep: false });
}

export async function shareOwnData(): Promise<void> {
  const name = `inhopp-${new Date().toISOString().slice(0, 10)}.json`;
  await shareDownload(name, 'application/json', accountApi.ownDataLink()).catch(() => {
    checkServer();
    throw new RequestError('not_saved');
  });
}

export const deletionPreview = defineResource({
  name: 'deletion',
  load: accountApi.previewDeletion,
  stored: false,
});

export async function deleteAccount(deletion: Deletion): Promise<void> {
  const id = currentUser()?.id;
  async function finish(): Promise<void> {
    if ((currentUser()?.id ?? id) !== id) return;
    await signOut();
    toast.success(t('account.deletion.done'));
  }

  try {
    await accountApi.delete(deletion);
  } catch (error) {
    // The deletion ends the sign-in, and with it the screen that would otherwise find out.
    void asRequestError(error)
      .lost?.wasSaved()
      .then((saved) => (saved ? finish() : undefined));
    throw error;
  }
  await finish();
}
