import { passwordChangeSchema } from '@inhopp/contract/account';
import { describe, expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { request } from '@/api/client';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useForm } from '@/hooks/forms/useForm';
import { showLanguage } from '@/i18n';
import { reportServer } from '@/services/connectivity';
import { useFeedback } from '@/store/feedback';
import { fakeServer, foreignPage, loseAnswer, refuse, settle } from '../../test/fakeServer';
import { chainDirectory, gym, hugo } from '../../test/records';

const server = fakeServer();

describe('an action', () => {
  const call = 'POST /sessions/:id/swap';
  const ask = (note, idempotencyKey) =>
    request(call, { params: { id: 's' }, body: { note }, idempotencyKey });
  const showAction = () => renderHook(() => useAction(ask)).result;

  test('sends once for a double tap', async () => {
    const answer = server.hold(call);
    const action = showAction();
    act(() => ['a', 'a'].forEach(action.current.run));
    await settle();
    expect(action.current.busy).toBe(true);
    await answer({});
    expect(action.current.busy).toBe(false);
    expect(server.calls(call)).toHaveLength(1);
  });

  test('keeps its key only while the same input is retryable', async () => {
    const answers = [refuse('server_error'), refuse('server_error'), {}, {}];
    server.on(call, () => answers.shift());
    const action = showAction();
    for (const note of ['a', 'b', 'b', 'b']) await act(() => action.current.run(note));
    const keys = server.calls(call).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 1, 1, 3]);
    expect(keys[0]).toMatch(/^\w{8}-\w{4}-4\w{3}-[89ab]\w{3}-\w{12}$/);
  });

  test('times out after 15 seconds', async () => {
    server.state = 'silent';
    const action = showAction();
    act(() => void action.current.run('a'));
    await settle(14_900);
    expect(action.current.busy).toBe(true);
    await settle(100);
    expect(action.current.error).toBe('Inhopp took too long to answer. Try again');
  });

  test('needs a connection', async () => {
    reportServer(false);
    const action = showAction();
    await act(() => action.current.run('a'));
    expect(useFeedback.getState().toast.text).toBe('Needs connection');
    expect(server.calls(call)).toEqual([]);
  });

  test('words a refusal in my language, with the name as it is written', async () => {
    server.on(call, () => refuse('already_taken', { name: "O'Neil $t(common.save)" }));
    const action = showAction();
    await act(() => action.current.run('a'));
    act(() => showLanguage('sv'));
    expect(action.current.error).toBe("Redan taget av O'Neil $t(common.save)");
  });
});

describe('after a lost answer', () => {
  const call = 'PATCH /me';
  const keys = () => server.calls(call).map(({ headers }) => headers['Idempotency-Key']);
  const toastText = () => useFeedback.getState().toast?.text;

  function rename() {
    const done = jest.fn();
    const perform = () => request(call, { body: { name: 'Maja' } }).then(done);
    const { result, unmount } = renderHook(() => useAction(perform));
    act(() => void result.current.run());
    return { action: result, done, unmount };
  }

  async function reconnect(...outcomes) {
    server.on('GET /auth/outcome', () => ({ outcome: outcomes.shift() }));
    server.on(call, () => ({}));
    server.state = 'up';
    act(() => reportServer(true));
    await settle(2_000 * outcomes.length);
  }

  async function renameAsTheLineDrops() {
    server.state = 'down';
    const renaming = rename();
    await settle(7_000);
    expect(renaming.action.current.error).toMatch(/^The connection was lost/);
    return renaming;
  }

  test('a write is repeated under its key, and simply succeeds', async () => {
    const answers = [loseAnswer, () => foreignPage(504), () => ({})];
    server.on(call, () => answers.shift()());
    const { action, done } = rename();
    await settle(1_250);

    expect(done).toHaveBeenCalledTimes(1);
    expect(action.current.error).toBeUndefined();
    expect(keys()).toEqual(Array(3).fill(expect.any(String)));
    expect(new Set(keys()).size).toBe(1);
  });

  test('what turns out to be saved is finished with its own answer', async () => {
    const { action, done } = await renameAsTheLineDrops();
    await reconnect('running', 'saved');

    expect(done).toHaveBeenCalledTimes(1);
    expect([action.current.error, toastText()]).toEqual([undefined, undefined]);
    expect(new Set(keys()).size).toBe(1);

    await act(() => action.current.run());
    expect(new Set(keys()).size).toBe(2);
  });

  test('what was not saved is said so, and is not done unasked', async () => {
    const { done } = await renameAsTheLineDrops();
    await reconnect('not_saved');
    expect(toastText()).toBe('That did not go through. Try again');
    expect(done).not.toHaveBeenCalled();

    act(() => useFeedback.getState().toast.action.onPress());
    await settle();
    expect(done).toHaveBeenCalledTimes(1);
  });

  test('what the server has had time to forget is not called unsaved', async () => {
    const { action } = await renameAsTheLineDrops();
    jest.setSystemTime(Date.now() + 25 * 3_600_000);
    await reconnect('not_saved');
    expect(action.current.error).toMatch(/^The connection was lost/);
  });

  test('someone who has left the screen is only told', async () => {
    const { done, unmount } = await renameAsTheLineDrops();
    unmount();
    await reconnect('saved');
    expect(toastText()).toBe('Your last change went through after all');
    expect(done).not.toHaveBeenCalled();
  });
});

describe('a form', () => {
  const call = 'POST /me/password';
  const valid = { currentPassword: 'old', newPassword: 'long enough' };
  const showForm = () =>
    renderHook(() =>
      useForm({
        schema: passwordChangeSchema,
        initial: { currentPassword: '', newPassword: '' },
        onSubmit: (body) => request(call, { body }),
        fieldOf: { password_too_common: 'newPassword' },
      }),
    ).result;

  async function submitted(answer) {
    server.on(call, () => answer);
    const form = showForm();
    act(() => form.current.set(valid));
    await act(() => form.current.submit());
    return form.current;
  }

  test('shows what the schema refuses beside each field, until that field changes', async () => {
    const form = showForm();
    await act(() => form.current.submit());
    expect(form.current.errors).toEqual({
      currentPassword: 'Fill this in',
      newPassword: 'Use at least 8 characters',
    });
    act(() => form.current.field('currentPassword').onChangeText('o'));
    expect(Object.keys(form.current.errors)).toEqual(['newPassword']);
    expect(server.calls(call)).toEqual([]);
  });

  test.each([
    refuse('password_too_common'),
    refuse('invalid_input', { issues: [{ path: 'newPassword', code: 'custom' }] }),
  ])("puts the server's $code beside its field and keeps what was typed", async (refusal) => {
    expect(await submitted(refusal)).toMatchObject({
      errors: { newPassword: expect.any(String) },
      error: undefined,
      values: valid,
      dirty: true,
    });
  });

  test('has nothing unsaved after a save', async () => {
    expect((await submitted(undefined)).dirty).toBe(false);
  });
});

describe('the directory', () => {
  test('says "Former coach" only once it has loaded, and answers for anything deleted', async () => {
    const answer = server.hold('GET /directory');
    await server.signIn();
    const { result } = renderHook(useDirectory);
    expect(result.current.personName(hugo.id)).toBe('');
    await answer(chainDirectory);
    expect(result.current.personName(hugo.id)).toBe('Hugo Ek');

    await server.emit({ type: 'person_removed', id: hugo.id });
    expect(result.current.personName(hugo.id)).toBe('Former coach');
    expect(result.current.gym('gone').timezone).toBe(gym.timezone);
    expect(result.current.concept('gone').name).toBe('Session');
  });

  test('sorts as Swedes do', async () => {
    await server.signIn();
    const { result } = renderHook(useDirectory);
    for (const name of ['Öster', 'alvik', 'Årsta'])
      await server.emit({ type: 'gym_changed', gym: { ...gym, id: name, name } });
    expect(result.current.gyms.map(({ name }) => name)).toEqual([
      'alvik',
      'Södermalm',
      'Årsta',
      'Öster',
    ]);
    expect(result.current.myGyms).toEqual([gym]);
  });
});
