import type {
  Deletion,
  DeletionPreview,
  OwnData,
  PasswordChange,
  Profile,
  TwoStepSetup,
} from '@inhopp/contract/account';
import type { User } from '@inhopp/contract/directory';
import { request } from '../client';

export const accountApi = {
  changeProfile: (body: Profile): Promise<User> => request('PATCH /me', { body }),
  changePassword: (body: PasswordChange): Promise<void> => request('POST /me/password', { body }),

  startTwoStep: (password: string): Promise<TwoStepSetup> =>
    request('POST /me/2fa', { body: { password } }),
  confirmTwoStep: (code: string): Promise<{ recoveryCodes: string[] }> =>
    request('POST /me/2fa/confirm', { body: { code } }),
  replaceRecoveryCodes: (password: string): Promise<{ recoveryCodes: string[] }> =>
    request('POST /me/2fa/recovery-codes', { body: { password } }),
  turnOffTwoStep: (password: string): Promise<void> =>
    request('DELETE /me/2fa', { body: { password } }),

  ownData: (): Promise<OwnData> => request('GET /me/export'),
  previewDeletion: (): Promise<DeletionPreview> => request('GET /me/deletion'),
  delete: (body: Deletion): Promise<void> => request('DELETE /me', { body }),
};
