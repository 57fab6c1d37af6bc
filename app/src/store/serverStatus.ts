import type { MailTest } from '@inhopp/contract/status';
import { serverStatusApi } from '@/api/services/serverStatus';
import { defineResource } from './loader';

export const serverStatus = defineResource({
  name: 'serverStatus',
  stored: false,
  load: serverStatusApi.get,
});

export async function sendTestMail(): Promise<MailTest['outcome']> {
  const { outcome } = await serverStatusApi.testMail();
  serverStatus.invalidate();
  return outcome;
}
