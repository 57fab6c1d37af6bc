import { expect, inject, test } from 'vitest';
import { runInhopp } from '../../../dev/serverProcess';
import { inTurn, publicCalls, turnOnTwoStep } from '../../test/auth';
import { makeChain } from '../../test/chain';
import { useServer } from '../../test/server';

const server = useServer();
const { logIn } = publicCalls(server);

async function resetPassword(...args: string[]) {
  const run = await runInhopp(['reset-password', ...args], server.env, inject('inhopp'));
  return { ...run, password: /: (\S+)$/m.exec(run.stdout)?.[1] };
}

test('lets a locked-out admin back in while the server runs, and ends their sign-ins', async () => {
  const { admin } = await makeChain(server);
  const socket = await admin.socket();
  await inTurn(5, () => logIn(admin.email, 'not-the-password'));

  const { password } = await resetPassword(admin.email.toUpperCase());

  expect(await logIn(admin.email, password)).toMatchObject({ user: { passwordIsTemporary: true } });
  expect(await admin.refusal('GET', '/me')).toMatchObject({ status: 401 });
  expect(await socket.closed).toBeOneOf([4401, 1012]);
});

test('turns two-step verification off only when asked to', async () => {
  const { admin } = await makeChain(server);
  await turnOnTwoStep(admin);

  const kept = await resetPassword(admin.email);
  expect(kept.stdout).toContain('--two-step-off');
  expect(await logIn(admin.email, kept.password)).toMatchObject({ codeRequired: true });

  const { password } = await resetPassword(admin.email, '--two-step-off');
  expect(await logIn(admin.email, password)).toMatchObject({ user: { twoStep: false } });
});

test('says in one line that an email has no account', async () => {
  expect(await resetPassword('nobody@example.com')).toMatchObject({
    ok: false,
    stderr: 'No active account has the email nobody@example.com\n',
  });
});
