import { fakeServer, settle } from '../../test/fakeServer';
import { aNotice } from '../../test/push';
import { inbox, markInboxRead } from './inbox';

const server = fakeServer();

async function openInboxOf(length: number) {
  const all = Array.from({ length }, () => aNotice());
  server.on('GET /notifications', ({ query }) => {
    const start = all.findIndex(({ id }) => id === query.before) + 1;
    return all.slice(start, start + 50);
  });
  await server.signIn();
  await inbox.refresh();
  return all;
}

test('a refresh keeps the older pages, with what was read elsewhere meanwhile', async () => {
  const all = await openInboxOf(120);
  await inbox.loadMore();

  all[70].read = true;
  await inbox.refresh();
  expect(inbox.peek()).toEqual({ items: all.slice(0, 100), more: true });

  await inbox.loadMore();
  expect(inbox.peek()).toEqual({ items: all, more: false });
});

test('only the first page is stored on the device', async () => {
  const all = await openInboxOf(70);
  await inbox.loadMore();

  await server.restartApp();

  expect(inbox.peek()).toEqual({ items: all.slice(0, 50), more: true });
});

test.each([true, false])(
  'one that arrives during a fetch is listed once (in the answer: %s)',
  async (included) => {
    const all = await openInboxOf(2);
    const answer = server.hold('GET /notifications');
    const notification = aNotice();

    void inbox.refresh();
    await server.emit({ type: 'notification', notification });
    await answer(included ? [notification, ...all] : all);

    expect(inbox.peek()?.items).toEqual([notification, ...all]);
  },
);

test('marking all as read spares one that arrives meanwhile', async () => {
  await openInboxOf(2);
  const answer = server.hold('POST /notifications/:id/read');

  void markInboxRead();
  await settle();
  await server.emit({ type: 'notification', notification: aNotice() });
  await answer();

  expect(inbox.peek()?.items.map(({ read }) => read)).toEqual([false, true, true]);
});
