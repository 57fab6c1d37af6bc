import type {
  Deletion,
  DeletionPreview,
  EmailChange,
  PasswordChange,
  Profile,
  TwoStepSetup,
} from '@inhopp/contract/account';
import type { User } from '@inhopp/contract/directory';
import { serverAddress } from '@/services/serverAddress';
import { currentToken } from '@/services/token';
import { request } from '../client';

export const accountApi = {
  changeProfile: (body: Profile): Promise<User> => request('PATCH /me', { body }),
  changePassword: (body: PasswordChange): Promise<void> => request('POST /me/password', { body }),
  changeEmail: (body: EmailChange): Promise<{ codeRequired: boolean; user: User }> =>
    request('POST /me/email', { body }),
  confirmEmail: (code: string): Promise<User> =>
    request('POST /me/email/confirm', { body: { code } }),

  startTwoStep: (password: string): Promise<TwoStepSetup> =>
    request('POST /me/2fa', { body: { password } }),
  confirmTwoStep: (code: string): Promise<{ recoveryCodes: string[] }> =>
    request('POST /me/2fa/confirm', { body: { code } }),
  replaceRecoveryCodes: (password: string): Promise<{ recoveryCodes: string[] }> =>
    request('POST /me/2fa/recovery-codes', { body: { password } }),
  turnOffTwoStep: (password: string): Promise<void> =>
    request('DELETE /me/2fa', { body: { password } }),

  /** With its images it is too large for the client, so the platform downloads it. */
  ownDataLink: (): { url: string; headers: Record<string, string> } => ({
    url: `${serverAddress()}/me/export`,
    headers: { Authorization: `Bearer ${currentToken()}` },
  }),
  previewDeletion: (): Promise<DeletionPreview> => request('GET /me/deletion'),
  delete: (body: Deletion): Promise<void> => request('DELETE /me', { body }),
};
