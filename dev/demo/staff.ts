import type { DemoChain } from './chain';
import { profiles, type FirstName } from './content/people';

/** Phone numbers from the range that Sweden keeps for fiction, a usual week and a sick leave. */
export async function fillStaffPages({ coach, day }: DemoChain): Promise<void> {
  for (const [index, [name, profile]] of Object.entries(profiles).entries()) {
    if ('status' in profile) continue;
    await coach(name as FirstName).api('PATCH /me', { phone: `070-174 06 ${10 + index * 3}` });
  }
  const tove = coach('Tove');
  await tove.api('PUT /me/usual-week', {
    busy: [1, 2, 3, 4].flatMap((weekday) =>
      ['morning', 'afternoon'].map((part) => ({ weekday, part })),
    ),
  });
  await coach('Gustav').api(`POST /admin/coaches/${tove.id}/time-away`, {
    from: day(0),
    to: day(6),
  });
}
