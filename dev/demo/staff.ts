import type { DemoChain } from './chain';
import { profiles, type FirstName } from './content/people';

/** Phone numbers from the range that Sweden keeps for fiction, usual weeks and a sick leave. */
export async function fillStaffPages({ coach, day }: DemoChain): Promise<void> {
  for (const [index, [name, profile]] of Object.entries(profiles).entries()) {
    if ('status' in profile) continue;
    await coach(name as FirstName).api('PATCH /me', { phone: `070-174 06 ${10 + index * 3}` });
  }
  // Nothing reaches Elsa. The others get mail, since a push needs a real browser's subscription.
  await coach('Elsa').api('PATCH /me/notification-prefs', { email: false });

  const tove = coach('Tove');
  const busy = [1, 2, 3, 4].flatMap((weekday) =>
    ['morning', 'afternoon'].map((part) => ({ weekday, part })),
  );
  for (const { api } of [tove, coach('Sara')]) await api('PUT /me/usual-week', { busy });
  await coach('Gustav').api(`POST /admin/coaches/${tove.id}/time-away`, {
    from: day(0),
    to: day(6),
  });
}
