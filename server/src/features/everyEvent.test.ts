import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { difference, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { inDays, makeChain, password, type TestMember } from '../../test/chain';
import { say } from '../../test/chat';
import { addPlan } from '../../test/plans';
import { formOf } from '../../test/samples';
import { ask, lastNotice, take } from '../../test/schedule';
import { useServer } from '../../test/server';
import type { TestSocket } from '../../test/socket';

const server = useServer();

// The events are only types, so their names are read from the contract's source.
const contract = new URL('../../../contract/src/', import.meta.url);
const everyType = readdirSync(contract)
  .filter((file) => /^\w+\.ts$/.test(file))
  .flatMap(
    (file) => readFileSync(new URL(file, contract), 'utf8').match(/(?<= type: ')\w+/g) ?? [],
  );

const typesHeardBy = ({ events }: TestSocket) => events.map(({ type }) => type);

/** Each user's notifications have ids of their own. */
function comparable(event: any) {
  if (event.type === 'push') return [event.push.title, event.push.body];
  return event.type.startsWith('notification') ? [event.type, event.notification?.kind] : event;
}

/** Causes every event that is for its own user alone. */
async function doOwnThings(member: TestMember, socket: TestSocket) {
  await member.patch('/me', { language: 'sv' });
  await member.patch('/me/notification-prefs', { chat: false });
  await member.post(`/notifications/${(await lastNotice(member)).id}/read`);
  await member.delete(`/plans/${(await addPlan(member)).id}`);
  await member.post('/me/time-away', { from: inDays(300), to: inDays(300) });
  await say(socket, randomUUID(), 'Hallå?');
  socket.send({ type: 'read', channelId: member.gymIds[0] });
  socket.send({ type: 'ping' });
  await Promise.all([socket.waitFor('unread'), socket.waitFor('pong')]);
}

test('of every event, someone who runs another gym hears what a coach hears', async () => {
  const { gym, otherGym, spinning, yoga, addMember, addSession } = await makeChain(server);
  const conceptIds = [spinning.id, yoga.id];
  const host = await addMember('Gustav Berg', { role: 'admin' });
  const coach = await addMember('Elsa Nyberg', { conceptIds });
  const guest = await addMember('Omar Haddad', {
    gymIds: [gym.id, otherGym.id],
    adminGymIds: [otherGym.id],
    conceptIds,
  });
  const [hugo, ida] = [await addMember('Hugo Ek'), await addMember('Ida Falk')];
  const sockets = await Promise.all([host, coach, guest].map((member) => member.socket()));
  const [hosts, coachs, guests] = sockets;

  const covered = await addSession({ coachId: ida.id });
  await ask(ida, covered, { note: 'Hospital appointment' });
  await take(hugo, covered);
  const mistake = await addSession({ coachId: ida.id, date: inDays(8) });
  await ask(ida, mistake);
  await host.delete(`/sessions/${mistake.id}`);
  const rows = range(20, 121).map((day) => `${inDays(day)},07:00,08:00,Yoga`);
  const file = ['Date,Start,End,Concept', ...rows].join('\n');
  await host.post('/admin/timetable', formOf(file, { gymId: gym.id }));
  await host.post('/admin/closures', { gymId: gym.id, from: inDays(20), to: inDays(20) });
  await host.patch(`/admin/gyms/${gym.id}`, { timezone: 'Europe/Helsinki' });

  await say(await hugo.socket(), gym.id, 'Hej då');
  await hugo.delete('/me', { password, confirmation: 'DELETE' });
  const invite = await host.post('/admin/coaches', {
    name: 'Ny',
    email: hugo.email,
    gymIds: [gym.id],
  });
  const list = 'Bo Ek,bo@example.com\nEva Ek,eva@example.com';
  await host.post('/admin/team', formOf(list, { gymId: gym.id }));
  await host.patch('/admin/chain', { name: 'Nova' });
  const times = { date: inDays(7), startTime: '18:00', endTime: '20:00' };
  for (const [path, body] of Object.entries({
    '/events': { gymId: gym.id, title: 'Kick-off', ...times },
    '/admin/gyms': { name: 'Kista', timezone: gym.timezone },
    '/admin/concepts': { name: 'Boxning' },
  })) {
    await host.delete(
      `${path}/${await host.post(path, body).then((made) => (made.user ?? made).id)}`,
    );
  }
  await doOwnThings(host, hosts);

  await host.patch('/admin/chain', { name: 'Last' });
  for (const socket of sockets)
    await socket.waitFor('chain_changed', ({ chain }) => chain.name === 'Last');
  expect(guests.events.map(comparable)).toEqual(coachs.events.map(comparable));
  expect(typesHeardBy(hosts)).toContain('coaches_stale');

  // Whoever loses their last gym concerns every admin.
  await host.delete(`/admin/coaches/${invite.user.id}`);
  expect(await guests.waitFor('coaches_stale')).toEqual({ type: 'coaches_stale' });

  await guest.post(`/sessions/${(await addSession({ gymId: otherGym.id })).id}/decline`);
  await doOwnThings(guest, guests);
  expect(difference(everyType, typesHeardBy(guests)), 'never caused above').toEqual([]);
});
