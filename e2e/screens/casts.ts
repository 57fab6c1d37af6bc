import { randomUUID } from 'node:crypto';
import { callerFor } from '../../dev/caller';
import { passwordIn } from '../../dev/mailedPassword';
import type { DemoChain } from '../../dev/demo/chain';
import { seedDemo } from '../../dev/demo/seed';
import { createGym, type Member } from '../support/gym';
import type { TestServer } from '../support/server';
import { protectWithTwoStep } from '../support/signIn';
import { demoPassword, emailOf, timezone } from '../../dev/demo/content/people';
import type { Session } from '@inhopp/contract/sessions';

/**
 * The asker has an open swap request, `away` has time away, and `guarded` two-step verification.
 * The manager is an admin who leads no class.
 */
export type Viewer = 'admin' | 'manager' | 'coach' | 'asker' | 'away' | 'guarded' | 'nobody';

/** Who plays the scenes at one chain, and the records that they open. */
export interface Cast {
  viewers: Partial<Record<Viewer, Pick<Member, 'token' | 'api'>>>;
  ids: Record<string, string>;
}

async function addManager(server: TestServer, admin: Pick<Member, 'api'>, gymIds: string[]) {
  const email = 'karin@example.com';
  await admin.api('POST /admin/coaches', {
    name: 'Karin Holm',
    email,
    role: 'admin',
    gymIds,
    conceptIds: [],
  });
  const password = passwordIn(await server.mail.waitFor(email));
  const { token } = await callerFor(server.url)<{ token: string }>('POST /auth/login', {
    email,
    password,
  });
  const api = callerFor(server.url, token);
  await api('POST /me/password', { currentPassword: password, newPassword: demoPassword });
  return { token, api };
}

/** A gym that has lost its admin, and requests that have outlived a sick leave. */
async function leaveLooseEnds(server: TestServer, { coach, day }: DemoChain) {
  const [klara, yasmin] = [coach('Klara'), coach('Yasmin')];
  const gym = await klara.api<{ id: string }>('POST /admin/gyms', { name: 'Solna', timezone });
  await server.sql('update users set admin_gym_ids = array_remove(admin_gym_ids, $1)', [gym.id]);
  await klara.api(`POST /admin/coaches/${yasmin.id}/time-away`, { from: day(40), to: day(46) });
  await server.sql('delete from time_away where user_id = $1', [yasmin.id]);
}

export async function demoCast(server: TestServer): Promise<Cast> {
  const chain = await seedDemo(server);
  const { admin, coach, idOf, day } = chain;
  await protectWithTwoStep({ ...coach('Omar'), password: demoPassword });
  const sessions = await admin.api<Session[]>(
    `GET /sessions?gymId=${idOf('Södermalm')}&from=${day(1)}&to=${day(5)}`,
  );
  const spinning = sessions.filter(({ conceptId }) => conceptId === idOf('Spinning'));
  const mine = spinning.findLast(({ coachId, planId }) => coachId === admin.id && planId)!;
  const swapped = spinning.find(({ status }) => status === 'swap_requested')!;
  const thirdWeek = await admin.api<Session[]>(
    `GET /sessions?gymId=${mine.gymId}&from=${day(15)}&to=${day(21)}`,
  );
  const { id: exceptionId } = thirdWeek.find(({ seriesId }) => seriesId === mine.seriesId)!;
  await admin.api(`PATCH /sessions/${exceptionId}`, { room: 'Terrace' });
  await coach('Hugo').api('POST /me/calendar-link', {});
  const [event] = await admin.api<{ id: string }[]>('GET /events');
  const [invited] = await server.sql('select id from users where email = $1', [emailOf('Wilma')]);

  // After the demo's term, a series of Hugo's moves an hour, and one week then clashes.
  const hugos = {
    gymId: mine.gymId,
    conceptId: mine.conceptId,
    room: mine.room,
    coachId: coach('Hugo').id,
  };
  const [later, earlier] = [
    { startTime: '18:00', endTime: '19:00' },
    { startTime: '17:00', endTime: '18:00' },
  ];
  const [first] = await admin.api<Session[]>('POST /sessions', {
    ...hugos,
    ...later,
    date: day(98),
    repeatUntil: day(126),
  });
  await admin.api('POST /sessions', { ...hugos, ...earlier, date: day(112) });
  await admin.api(`PATCH /sessions/${first.id}`, {
    ...earlier,
    scope: 'following',
    leaveClashesUnstaffed: true,
  });
  const [notice] = await coach('Hugo').api<{ id: string }[]>('GET /notifications');

  const [tradable] = await admin.api<Session[]>('POST /sessions', {
    ...hugos,
    ...earlier,
    coachId: admin.id,
    date: day(99),
  });
  const [trade] = await server.sql(
    'select session_id as id from swaps where in_return_id is not null',
  );
  await leaveLooseEnds(server, chain);

  return {
    viewers: {
      admin,
      manager: await addManager(server, admin, [idOf('Vasastan'), idOf('Östermalm')]),
      coach: coach('Hugo'),
      asker: coach(swapped.coachId),
      away: coach('Elsa'),
      guarded: coach('Omar'),
    },
    ids: {
      mine: mine.id,
      gym: mine.gymId,
      plan: mine.planId!,
      swapped: swapped.id,
      offered: trade.id,
      tradable: tradable.id,
      swapDay: swapped.date,
      unstaffed: spinning.find(({ status }) => status === 'unstaffed')!.id,
      cancelled: sessions.find(({ status }) => status === 'cancelled')!.id,
      channel: idOf('Spinning'),
      event: event.id,
      notice: notice.id,
      coach: coach('Hugo').id,
      sick: coach('Tove').id,
      recovered: coach('Yasmin').id,
      invited: invited.id,
      setupCode: await server.setupCode(),
    },
  };
}

/** A gym on its first day. The records that it lacks are opened as if they had been removed. */
export async function emptyCast(server: TestServer): Promise<Cast> {
  const gym = await createGym(server);
  const coach = await gym.inviteCoach();
  const removed = randomUUID();

  return {
    viewers: { admin: gym.admin, coach },
    ids: {
      mine: removed,
      plan: removed,
      event: removed,
      notice: removed,
      channel: gym.id,
      coach: coach.id,
    },
  };
}

/** Those whom a scene has invited would otherwise pile up in the lists of the next round. */
export const removeNewcomers = (server: TestServer) =>
  server.sql("delete from users where email like '%@new.%'");

/** Brings names close to their limits, with words as long as Swedish makes them. */
export function lengthenNames(server: TestServer) {
  return server.sql(`
    update users set name = replace(name, ' ', '-Alexandrina Wilhelmina ') || ' af Silfverstolpe-Gyllenhammar';
    update gyms set name = name || ' Motionsanläggning och Friskvårdscentrum vid Hammarbykajen';
    update concepts set name = name || ' högintensiv nybörjarträning';
    update events set title = title || ' för samtliga gruppträningsinstruktörer och receptionister',
      place = place || ' på översta våningen bakom omklädningsrummen';
    update plan_contents set title = title || ' med uthållighetsintervaller och avslutande rörlighet',
      format = format || ', omväxlande sittande och stående med stigande motstånd',
      blocks = jsonb_set(blocks, '{0,title}', '"Uppvärmningsövningar med gradvis stigande belastning"');
    -- After the plans, since a session stores its plan's title.
    update sessions set room = room || ' på översta våningen bakom omklädningsrummen'`);
}
