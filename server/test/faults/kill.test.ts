import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inDays } from '../chain';
import { say } from '../chat';
import type { Client } from '../client';
import { cardsIn, gymSessions, makeTeam } from '../schedule';
import { useServer } from '../server';
import type { TestSocket } from '../socket';
import { useProcesses, via } from './processes';

const server = useServer();
const startProcess = useProcesses();

const rounds = 20;

/** Makes numbered writes one after another, and tries one again until it is acknowledged. */
class Writer {
  readonly answers: any[] = [];
  private readonly keys: string[] = [];

  /** `write` gives undefined where the line broke before the answer came. */
  constructor(private readonly write: (key: string, number: number) => Promise<unknown>) {}

  async writeNext() {
    const answer = await this.attempt(this.answers.length);
    if (answer) this.answers.push(answer);
    return Boolean(answer);
  }

  /** As if its acknowledgement had been lost on the way. */
  async repeatLast() {
    expect(await this.attempt(this.answers.length - 1)).toEqual(this.answers.at(-1));
  }

  private attempt(number: number) {
    return this.write((this.keys[number] ??= randomUUID()), number);
  }
}

async function post(client: Client, path: string, body: object, key: string) {
  const reply = await client.send('POST', path, body, { 'Idempotency-Key': key }).catch((error) => {
    // This is how fetch reports a broken line.
    if (!(error instanceof TypeError)) throw error;
  });
  if (!reply) return undefined;
  expect(reply).toMatchObject({ status: 200 });
  return reply.body;
}

test('kill -9 loses no acknowledged write, and retries make no duplicates', async () => {
  const team = await makeTeam(server);
  const relayed = await team.addSession({ coachId: team.anna.id });
  await server.stop();

  const address = { url: '' };
  const [admin, ...coaches] = [team.admin, team.anna, team.bo].map((one) => via(address, one));
  let socket: TestSocket;
  const series = new Writer((key, number) => {
    const fields = { gymId: team.otherGym.id, room: `Room ${number}`, repeatUntil: inDays(21) };
    return post(admin, '/sessions', team.sessionInput(fields), key);
  });
  const chat = new Writer((id, number) =>
    Promise.race([
      say(socket, team.gym.id, { id, text: `Message ${number}` }),
      socket.closed.then(() => undefined),
    ]),
  );
  // Anna asks and Bo takes, then Bo asks and Anna takes.
  const relay = new Writer(async (key, number) => {
    const coach = coaches[Math.ceil(number / 2) % 2];
    if (number % 2 === 0) return post(coach, `/sessions/${relayed.id}/swap`, {}, key);
    const swapId = relay.answers[number - 1].id;
    return (await post(coach, `/sessions/${relayed.id}/take`, { swapId }, key))?.coachId;
  });
  const writers = [series, chat, relay];

  for (let round = 0; round < rounds; round++) {
    const running = await startProcess(server.env);
    address.url = running.url;
    socket = await admin.socket();
    let untilKill = 1 + round;
    await Promise.all(
      writers.map(async (writer) => {
        if (round > 0) await writer.repeatLast();
        expect(await writer.writeNext()).toBe(true);
      }),
    );
    await Promise.all(
      writers.map(async (writer) => {
        while (await writer.writeNext()) if (--untilKill === 0) await running.stop('SIGKILL');
      }),
    );
  }

  address.url = (await server.start()).url;
  socket = await admin.socket();
  for (const writer of writers) await writer.writeNext();
  if (relay.answers.length % 2 === 1) await relay.writeNext();

  const byId = (sessions: any[]) => new Map(sessions.map((session) => [session.id, session]));
  expect(byId(await gymSessions(team, team.otherGym.id))).toEqual(byId(series.answers.flat()));

  const messages = await admin.get(`/channels/${team.gym.id}/messages?after=0`);
  expect(messages.map((message) => ({ type: 'message', ...message }))).toEqual(chat.answers);

  const history = await admin.get(`/sessions/${relayed.id}/history`);
  const swaps = relay.answers.filter((_, number) => number % 2 === 0);
  expect(history.map(({ action }) => action)).toEqual([
    'added',
    'assigned',
    ...swaps.flatMap(() => ['asked', 'took']),
  ]);
  expect(await cardsIn(admin, team.spinning)).toMatchObject(
    swaps.map(({ id }) => ({ id, status: 'taken' })),
  );
  // Bo has one notice of each take, whoever made it. Each ask has replaced the one before it.
  expect(await team.bo.get('/notifications/unread')).toEqual({ unread: swaps.length + 1 });
  expect(await team.cia.get('/notifications/unread')).toEqual({ unread: 1 });
}, 600_000);
