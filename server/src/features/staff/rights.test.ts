import { describe, expect, test } from 'vitest';
import { inDays, makeChain, password } from '../../../test/chain';
import { say } from '../../../test/chat';
import { everyCall, formOf, furnishChain, sampleOf, sendSample } from '../../../test/samples';
import { ask, cardsIn, inbox } from '../../../test/schedule';
import { useServer } from '../../../test/server';

const server = useServer();
const at = ({ id }: { id: string }) => `/admin/coaches/${id}`;

/** Gustav runs the first gym, and has invited Omar, who runs the other, to teach there. */
async function hostAndGuest() {
  const chain = await makeChain(server);
  const host = await chain.addMember('Gustav Berg', { role: 'admin', conceptIds: [] });
  const guest = await chain.addMember('Omar Haddad', {
    role: 'admin',
    gymIds: [chain.otherGym.id],
    conceptIds: [],
  });
  await host.post('/admin/coaches', { name: 'Omar', email: guest.email, gymIds: [chain.gym.id] });
  return { ...chain, host, guest };
}

describe('someone who runs one gym and teaches at another', () => {
  test("is refused every admin's call about the gym where they teach", async () => {
    const chain = await furnishChain(server);
    const { gym, otherGym, coach, ids } = chain;
    const guest = await chain.addMember('Omar Haddad', {
      gymIds: [gym.id, otherGym.id],
      adminGymIds: [otherGym.id],
    });
    const gap = await chain.addSession({ date: inDays(3) });

    for (const call of everyCall.filter(({ access }) => access === 'admin')) {
      const sample = sampleOf(call, chain);
      const { body } = await sendSample(guest, call, sample);
      const namesRecord = sample.id && !call.key.includes('/concepts/');
      if (namesRecord || sample.input.gymId || sample.input.gymIds) {
        expect.soft(body.code, call.key).toBe('not_found');
      }
      for (const ofThatGym of [coach.email, ids.sessions, gap.id]) {
        expect.soft(JSON.stringify(body), call.key).not.toContain(ofThatGym);
      }
      if (!namesRecord) continue;
      // Nor can the record be reached by moving it to their own gym.
      const own = { gymId: otherGym.id, gymIds: [otherGym.id], adminGymIds: [] };
      const moved = await sendSample(guest, call, {
        ...sample,
        input: { ...sample.input, ...own },
      });
      expect.soft(moved.body.code, call.key).toBe('not_found');
    }
  });

  test('cannot reach the host, import into that gym or erase its messages', async () => {
    const { gym, otherGym, admin, host, guest } = await hostAndGuest();
    const hosts = await say(await host.socket(), gym.id, 'Välkommen');
    const own = await say(await admin.socket(), otherGym.id, 'Hej');
    const file = `Date,Start,End,Concept,Gym\n${inDays(9)},07:00,08:00,Spinning,${gym.name}\n`;

    expect(await guest.get('/me')).toMatchObject({
      role: 'admin',
      gymIds: [otherGym.id, gym.id],
      adminGymIds: [otherGym.id],
    });
    expect(JSON.stringify(await guest.get('/admin/coaches'))).not.toContain(host.email);
    expect((await guest.refusal('PATCH', at(host), { active: false })).status).toBe(404);
    expect(
      (await guest.refusal('PATCH', at(guest), { add: { adminGymIds: [gym.id] } })).status,
    ).toBe(404);
    expect((await guest.patch(at(guest), { role: 'admin' })).adminGymIds).toEqual([otherGym.id]);
    expect(
      (await guest.refusal('POST', '/admin/timetable', formOf(file, { gymId: otherGym.id }))).code,
    ).toBe('rows_have_problems');
    expect((await guest.refusal('DELETE', `/messages/${hosts.id}`)).code).toBe('not_your_message');
    expect((await guest.delete(`/messages/${own.id}`)).erased).toBe(true);
  });

  test('hears no more than a coach there when the staff changes', async () => {
    const { gym, yoga, host, guest, addMember, addSession } = await hostAndGuest();
    const hugo = await addMember('Hugo Ek');
    const elsa = await addMember('Elsa Nyberg', { conceptIds: [] });
    const sockets = await Promise.all([guest, elsa, host].map((member) => member.socket()));

    await addSession({ coachId: hugo.id });
    await host.post('/admin/coaches', { name: 'Ny', email: `ny.${hugo.email}`, gymIds: [gym.id] });
    await host.patch(at(hugo), { conceptIds: [yoga.id] });
    await host.patch(at(hugo), { active: false });
    const times = { date: inDays(7), startTime: '18:00', endTime: '20:00' };
    await host.post('/events', { gymId: gym.id, title: 'Kick-off', ...times });

    for (const socket of sockets) await socket.waitFor('event_changed');
    expect(sockets[0].events).toEqual(sockets[1].events);
    expect(sockets.map((socket) => socket.received('coaches_stale').length > 0)).toEqual([
      false,
      false,
      true,
    ]);
    expect(await inbox(host)).toContain('coach_left');
    expect(await inbox(guest)).toEqual([]);
  });

  test('keeps teaching there after adding a gym of their own', async () => {
    const { gym, otherGym, guest } = await hostAndGuest();

    const added = await guest.post('/admin/gyms', { name: 'Kista', timezone: gym.timezone });

    expect(await guest.get('/me')).toMatchObject({
      gymIds: [otherGym.id, gym.id, added.id],
      adminGymIds: [otherGym.id, added.id],
    });
  });
});

test('an admin gives and takes rights at their own gym, and at no other', async () => {
  const { gym, otherGym, host, guest } = await hostAndGuest();
  const rooms = async () => (await guest.send('GET', `/admin/gyms/${gym.id}/rooms`)).status;

  await host.patch(at(guest), { adminGymIds: [gym.id] });
  expect(await rooms()).toBe(200);

  expect((await host.patch(at(guest), { adminGymIds: [] })).adminGymIds).toEqual([otherGym.id]);
  expect(await rooms()).toBe(404);
  expect((await host.refusal('PATCH', at(guest), { role: 'coach' })).code).toBe('other_gyms_too');
});

test("a swap's note is for the session's gym alone, wherever it is read", async () => {
  const { otherGym, spinning, addMember, addSession } = await makeChain(server);
  const [hugo, elsa] = [await addMember('Hugo Ek'), await addMember('Elsa Nyberg')];
  const omar = await addMember('Omar Haddad', { role: 'admin', gymIds: [otherGym.id] });
  const [near, far] = [await elsa.socket(), await omar.socket()];
  const session = await addSession({ coachId: hugo.id });
  const note = 'Hospital appointment';

  await ask(hugo, session, { note });
  await hugo.delete(`/sessions/${session.id}/swap`);

  expect((await near.waitFor('message')).swap.note).toBe(note);
  expect(await cardsIn(elsa, spinning)).toMatchObject([{ note }]);
  await far.waitFor('swap_card_updated');
  expect(await cardsIn(omar, spinning)).toMatchObject([{ note: '' }]);
  expect(JSON.stringify([far.events, await omar.get('/channels')])).not.toContain(note);
});

test("removing a concept tells the coach and their other gyms' admins, once", async () => {
  const { gym, otherGym, spinning, yoga, host, guest, addMember } = await hostAndGuest();
  const conceptIds = [spinning.id, yoga.id];
  const hugo = await addMember('Hugo Ek', { gymIds: [gym.id, otherGym.id], conceptIds });
  const [hugos, omars] = [await hugo.socket(), await guest.socket()];

  await host.patch(at(await addMember('Elsa Nyberg')), { conceptIds: [] });
  await host.patch(at(hugo), { remove: { conceptIds } });
  await host.patch(at(hugo), { remove: { conceptIds } });

  expect((await hugos.waitFor('push')).push.title).toBe(
    'Gustav Berg removed Spinning, Yoga from your concepts',
  );
  expect((await omars.waitFor('push')).push.title).toBe('Hugo Ek no longer has Spinning, Yoga');
  expect(await Promise.all([hugo, guest, host].map(inbox))).toEqual([
    ['concepts_lost'],
    ['coach_lost_concepts'],
    [],
  ]);
});

test('adding to and removing from a list leaves what a colleague added meanwhile', async () => {
  const { admin, otherGym, spinning, yoga, host, addMember } = await hostAndGuest();
  const hugo = await addMember('Hugo Eck');
  const socket = await hugo.socket();

  await admin.patch(at(hugo), { add: { conceptIds: [yoga.id], gymIds: [otherGym.id] } });
  const saved = await host.patch(at(hugo), {
    name: 'Hugo Ek',
    remove: { conceptIds: [spinning.id] },
  });

  expect(saved).toMatchObject({ name: 'Hugo Ek', conceptIds: [yoga.id], gymIds: admin.gymIds });
  expect((await socket.waitFor('person_changed')).person.name).toBe('Hugo Ek');
});

describe('an admin who is alone in a gym', () => {
  const deletion = { password, confirmation: 'DELETE' };

  test.each([{ active: false }, { role: 'coach' }, { gymIds: [] }, { adminGymIds: [] }])(
    'cannot leave it without an admin by %j',
    async (edit) => {
      const { admin } = await makeChain(server);

      expect((await admin.refusal('PATCH', at(admin), edit)).code).toBe('last_admin');
    },
  );

  test('can delete their account, and another admin can then take the gym over', async () => {
    const { gym, host, guest } = await hostAndGuest();
    const kista = await guest.post('/admin/gyms', { name: 'Kista', timezone: gym.timezone });
    const takeOver = `/admin/gyms/${kista.id}/take-over`;
    expect((await host.refusal('POST', takeOver)).status).toBe(404);

    await guest.delete('/me', deletion);

    expect((await host.get('/admin/chain/usage')).gymIdsWithoutAdmin).toEqual([kista.id]);
    expect((await host.post(takeOver)).adminGymIds).toEqual([gym.id, kista.id]);
  });

  test('cannot delete it while the chain has members and no other admin', async () => {
    const { admin, addMember } = await makeChain(server);
    await addMember('Noah Lund', { gymIds: [] });

    expect((await admin.refusal('DELETE', '/me', deletion)).code).toBe('last_admin');
  });
});
