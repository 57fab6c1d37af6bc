import type { MailTest, ServerStatus } from '@inhopp/contract/status';
import { request } from '../client';

export const serverStatusApi = {
  get: (): Promise<ServerStatus> => request('GET /admin/status'),
  testMail: (): Promise<MailTest> => request('POST /admin/status/test-mail'),
};
