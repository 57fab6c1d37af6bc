import { randomUUID } from 'node:crypto';
import { calls } from '@inhopp/contract/calls';
import type { CallSpec } from '@inhopp/contract/callSpec';
import sharp from 'sharp';
import { inDays, makeChain, password, timezone } from './chain';
import type { Client } from './client';
import { addPlan, planInput } from './plans';
import type { TestServer } from './server';

export const everyCall = Object.entries<CallSpec>(calls).map(([key, spec]) => ({ key, ...spec }));
type Call = (typeof everyCall)[number];

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
const timetable = `Date,Start,End,Concept\n${inDays(9)},07:00,08:00,Spinning\n`;
const imported = timetable.replace(inDays(9), inDays(60));

export function formOf(file: Buffer | string, fields: object = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.set('file', new Blob([file]), 'file');
  return form;
}

/** A chain in which the admin has one of everything that a call can name. */
export async function furnishChain(server: TestServer) {
  const chain = await makeChain(server);
  const { admin, gym, spinning } = chain;
  const coach = await chain.addMember('Maja Lind');
  const fields: Record<string, unknown> = {
    ...chain.sessionInput(),
    ...planInput(coach),
    coachId: coach.id,
    coachIds: [coach.id],
    gymIds: [gym.id],
    adminGymIds: [gym.id],
    conceptIds: [spinning.id],
    from: inDays(1),
    to: inDays(9),
    endDate: inDays(7),
    weekOf: inDays(7),
    term: { from: inDays(30), to: inDays(44) },
    name: 'Nova',
    email: `${randomUUID()}@example.com`,
    language: 'en',
    chainName: 'Nova',
    gymName: 'Nova',
    timezone,
    password,
    currentPassword: password,
    newPassword: 'rowing-at-midnight',
    confirmation: 'DELETE',
    code: '123456',
    challenge: 'unknown',
    token: 'ab'.repeat(32),
    platform: 'ios',
    busy: [{ weekday: 1, part: 'morning' }],
  };
  const plan = await addPlan(admin, { conceptId: spinning.id, shared: true });
  const session = await chain.addSession({ coachId: admin.id });
  const upload = await admin.post('/uploads', formOf(picture));
  const socket = await admin.socket();
  socket.send({ type: 'message', channelId: gym.id, imageId: upload.id });
  const message = await socket.waitFor('message');
  await socket.close();

  // By the word that stands before `:id` in a path.
  const ids: Record<string, string> = {
    sessions: session.id,
    batches: (await admin.post('/admin/timetable', formOf(imported, { gymId: gym.id }))).batchId,
    plans: plan.id,
    channels: gym.id,
    messages: message.id,
    uploads: upload.id,
    coaches: coach.id,
    gyms: gym.id,
    concepts: spinning.id,
    events: (await admin.post('/events', fields)).id,
    notifications: (await admin.get('/notifications'))[0].id,
    'time-away': (await admin.post('/me/time-away', { from: inDays(20), to: inDays(21) })).id,
    'admin/time-away': (
      await admin.post(`/admin/coaches/${coach.id}/time-away`, { from: inDays(20), to: inDays(21) })
    ).id,
  };
  return {
    ...chain,
    coach,
    ids,
    fields: { ...fields, planId: plan.id, sessionIds: [session.id] } as Record<string, unknown>,
  };
}

export type FurnishedChain = Awaited<ReturnType<typeof furnishChain>>;

export const inputSchema = ({ body, query }: Call): any => body ?? query;
export const fieldNames = (call: Call) => Object.keys(inputSchema(call)?.shape ?? {});

export interface Sample {
  id?: string;
  input: Record<string, unknown>;
  file?: Buffer | string;
}

/** A valid request for the call, about that chain's things. */
export function sampleOf(call: Call, { ids, fields }: FurnishedChain): Sample {
  const thing = /(admin\/time-away|[\w-]+)\/:id/.exec(call.key)?.[1];
  const input = Object.fromEntries(
    fieldNames(call)
      .filter((name) => name in fields)
      .map((name) => [name, fields[name]]),
  );
  // Here `email` is a switch, and not an address.
  if (call.key === 'PATCH /me/notification-prefs') input.email = true;
  if ((thing && !ids[thing]) || inputSchema(call)?.safeParse(input).success === false) {
    throw new Error(`furnishChain lacks a value that ${call.key} needs`);
  }
  const list = call.key.includes('/team') && `Bo Ek,${randomUUID()}@example.com`;
  const file = list || (call.key.includes('timetable') ? timetable : picture);
  return { id: thing && ids[thing], input, file: call.uploadBytes ? file : undefined };
}

export function sendSample(client: Client, call: Call, { id = '', input, file }: Sample) {
  const [method, path] = call.key.split(' ');
  const address = path.replace(':id', () => id);
  if (file !== undefined) return client.send(method, address, formOf(file, input));
  if (call.body || !call.query) return client.send(method, address, call.body && input);
  const pairs = Object.entries(input).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return client.send(method, `${address}?${new URLSearchParams(pairs)}`);
}
