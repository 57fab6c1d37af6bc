import { fileURLToPath } from 'node:url';
import type { Session } from '@inhopp/contract/sessions';
import { sql } from '../../server/src/platform/database/sql';
import type { DemoChain, DemoServer } from './chain';
import { post, uploadImage } from './chat';
import type { ConceptName, FirstName, GymName } from './content/people';
import { addVacantSeries, askByName } from './requests';
import { fillStaffPages } from './staff';
import { weeksBack, type FindSession } from './timetable';

const drawing = fileURLToPath(new URL('content/alpineStage.png', import.meta.url));

/** Plays the last two days at the chain: talk, gaps in the timetable, swaps and time away. */
export async function playLastDays(
  { url, db }: DemoServer,
  chain: DemoChain,
  session: FindSession,
): Promise<void> {
  const { admin, coach, idOf, day } = chain;
  const say = (
    name: FirstName,
    channel: GymName | ConceptName,
    text: string,
    imageId?: string,
  ): Promise<void> => post(url, coach(name), { channelId: idOf(channel), text, imageId });
  const askForSwap = ({ id, coachId }: Session, note: string): Promise<void> =>
    coach(coachId).api(`POST /sessions/${id}/swap`, { note });
  const unstaff = ({ id }: Session): Promise<void> =>
    admin.api(`PATCH /sessions/${id}`, { coachId: null });

  // No call can write in the past, so time passes by moving all that has happened backwards.
  const minutesPass = (minutes: number): Promise<number> => {
    const span = sql`make_interval(mins => ${minutes})`;
    return db.run(sql`
      with messages as (update messages set created_at = created_at - ${span}),
        swaps as (update swaps set created_at = created_at - ${span}),
        notifications as (update notifications set created_at = created_at - ${span})
      update session_history set at = at - ${span}`);
  };

  // The timetable was laid weeks ago, and everyone has long since seen their part of it.
  await db.run(sql`delete from notifications`);
  await minutesPass((weeksBack + 1) * 7 * 24 * 60);

  await say(
    'Maja',
    'Södermalm',
    'The timetable for the next eight weeks is up. Have a look at yours!',
  );
  await say('Gustav', 'Vasastan', 'The new kettlebells are here. They live under the stairs.');
  await minutesPass(24);
  await say('Freja', 'Södermalm', 'Looks good, thank you 🙌');
  await say('Tove', 'Core', 'I shared Strong back in the bank. It works well for beginners.');
  await minutesPass(190);
  const covered = session('Södermalm', 'Spinning', 6);
  await askForSwap(covered, 'My sister is moving house and I promised to carry boxes.');
  await minutesPass(12);
  await admin.api(`POST /sessions/${covered.id}/take`, {});

  await minutesPass(20 * 60);
  await say(
    'Klara',
    'Östermalm',
    'The lift is being serviced this week, so allow a few extra minutes.',
  );
  await say('Amina', 'Dance', 'Does anyone have a good cool-down song? I have worn mine out.');
  const picture = await uploadImage(url, coach('Hugo'), drawing);
  await say('Hugo', 'Spinning', 'The poster for Alpine stage. The plan is in the bank!', picture);
  await minutesPass(35);
  await say('Sara', 'Spinning', 'Så snygg! Jag lånar upplägget till nästa vecka.');
  await coach('Elsa').api('POST /me/time-away', { from: day(8), to: day(10) });
  await admin.api('POST /me/time-away', { from: day(24), to: day(24) });

  await minutesPass(21 * 60);
  await unstaff(session('Vasastan', 'Core', 2));
  await fillStaffPages(chain);
  await unstaff(session('Östermalm', 'Dance', 4));
  await unstaff(session('Södermalm', 'HIIT', 1));
  await unstaff(session('Södermalm', 'Strength', 9));
  for (const days of [36, 43]) await unstaff(session('Södermalm', 'Yoga', days));
  await admin.api(`PATCH /sessions/${session('Vasastan', 'Core', 26).id}`, {
    coachId: null,
    scope: 'following',
  });
  await admin.api(`POST /sessions/${session('Södermalm', 'Dance', 5).id}/cancel`, {
    reason: 'The sound system is being repaired',
  });
  await admin.api('POST /admin/closures', {
    gymId: idOf('Södermalm'),
    from: day(30),
    to: day(31),
    reason: 'New floors',
  });
  await addVacantSeries(chain);
  await askForSwap(session('Södermalm', 'Yoga', 2), 'I have a dentist appointment.');
  await minutesPass(70);
  await say(
    'Noah',
    'Södermalm',
    'The headset in the Big hall needs new batteries. Spares are at reception.',
  );
  await say('Hugo', 'Spinning', 'Bike 14 has a loose pedal. I left a note on it.');
  await minutesPass(6);
  await say('Maja', 'Spinning', 'Thanks, I’ll tell reception!');
  await askForSwap(session('Södermalm', 'Strength', 4), 'I am on a course that day. Thank you!');
  await askByName(chain);
  await minutesPass(95);
  const gap = session('Södermalm', 'Spinning', 1);
  await unstaff(gap);
  // Being taken off counts as a no, and this one should be Sara's alone.
  await coach(gap.coachId).api(`DELETE /sessions/${gap.id}/decline`);
  await minutesPass(40);
  await coach('Sara').api(`POST /sessions/${gap.id}/decline`);
  await askForSwap(
    session('Södermalm', 'Spinning', 3),
    'I have lost my voice. Can anyone step in?',
  );
  await minutesPass(8);

  // The unused invites went out before all this.
  await db.run(sql`
    update users set temporary_password_until = temporary_password_until - interval '2 days'`);
  // A session's history starts from when it was added, so that moves back too.
  await db.run(sql`update sessions set created_at = (select min(at) from session_history)`);
}
