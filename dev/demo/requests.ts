import type { Session } from '@inhopp/contract/sessions';
import { required, type Coach, type DemoChain } from './chain';

/** A new weekly class that nobody leads yet, which any of the suggested logins can take. */
export async function addVacantSeries({ admin, idOf, day }: DemoChain): Promise<void> {
  await admin.api('POST /sessions', {
    gymId: idOf('Södermalm'),
    conceptId: idOf('Strength'),
    room: 'Big hall',
    date: day(13),
    startTime: '07:30',
    endTime: '08:15',
    repeatUntil: day(55),
  });
}

/** Between the suggested logins: Hugo asks two chosen colleagues, and Sara offers him a trade. */
export async function askByName({ admin, coach, idOf, day }: DemoChain): Promise<void> {
  const [hugo, sara] = [coach('Hugo'), coach('Sara')];

  async function strengthOf({ api, firstName }: Coach, from: number): Promise<string> {
    const week = await api<Session[]>(`GET /sessions?from=${day(from)}&to=${day(from + 6)}`);
    const strength = week.find(({ conceptId }) => conceptId === idOf('Strength'));
    return required(strength, `Strength led by ${firstName}`).id;
  }

  await hugo.api(`POST /sessions/${await strengthOf(hugo, 8)}/swap`, {
    toUserIds: [admin.id, sara.id],
    note: 'You two know this group best.',
  });
  await sara.api(`POST /sessions/${await strengthOf(sara, 8)}/swap`, {
    toUserIds: [hugo.id],
    inReturnId: await strengthOf(hugo, 15),
    note: 'As we said at the gym!',
  });
}
