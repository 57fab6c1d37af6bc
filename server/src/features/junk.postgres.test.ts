import { clientFrameSchema } from '@inhopp/contract/socket';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  everyCall,
  fieldNames,
  furnishChain,
  inputSchema,
  sampleOf,
  sendSample,
} from '../../test/samples';
import { useServer } from '../../test/server';

const server = useServer();
const seed = 2027;

const awkward = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e300,
  '',
  ' ',
  'a\0b',
  '\uD83D',
  "'; drop table users; --",
  '%_\\',
  'x'.repeat(12_000),
  '0000-01-01',
  '2027-02-29',
  '2099-12-31',
  '9999-12-31T23:59:59Z',
  '2027-01-01T00:00:00+23:59',
  '24:00',
  '+01:00',
  [],
  [null],
  ['a\0'],
  [[[[[[[[[[]]]]]]]]]],
  {},
  { toString: 1, length: 1e9 },
];
const junk = [
  ...awkward,
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed, numRuns: 5 }),
];
const brokenBodies = ['{', 'null', '"text"', '[1]', '\0', '['.repeat(30_000) + ']'.repeat(30_000)];

const expectRefusal = ({ status }: { status: number }, what: string) =>
  expect.soft(String(status), what).toMatch(/^4/);

test.each(
  everyCall.filter((call) => inputSchema(call) || call.uploadBytes || call.key.includes(':id')),
)('$key refuses junk, and nothing that it accepts is a fault', async (call) => {
  const chain = await furnishChain(server);
  const sample = sampleOf(call, chain);
  const send = (changes: object) => sendSample(chain.admin, call, { ...sample, ...changes });

  for (const id of sample.id ? ['1', '%00', '%E0%A4%A', 'x'.repeat(5_000)] : []) {
    expectRefusal(await send({ id }), `id ${id}`);
  }
  for (const file of sample.file
    ? fc.sample(fc.uint8Array({ maxLength: 400, size: 'max' }), { seed, numRuns: 10 })
    : []) {
    expect((await send({ file: Buffer.from(file) })).status).toBeLessThan(500);
  }
  const [method, path] = call.key.replace(':id', sample.id ?? '').split(' ');
  for (const body of call.body ? [...brokenBodies, `{"a":"${'x'.repeat(1_100_000)}"}`] : []) {
    expectRefusal(await chain.admin.send(method, path, body), body.slice(0, 20));
  }
  for (const name of fieldNames(call)) {
    for (const value of junk) {
      const input = { ...sample.input, [name]: value };
      const reply = await send({ input });
      const what = `${name}: ${JSON.stringify(value).slice(0, 40)}`;
      expect.soft(reply.status, what).toBeLessThan(500);
      if (call.body && !sample.file && !call.body.safeParse(input).success)
        expectRefusal(reply, what);
    }
  }
});

test('junk in any field of any frame is refused, and the socket goes on', async () => {
  const { admin, gym } = await furnishChain(server);
  const socket = await admin.socket();
  const frames = clientFrameSchema.options.flatMap(({ shape }) =>
    Object.keys(shape).flatMap((name) =>
      junk.map((value) => ({
        type: shape.type.value,
        channelId: gym.id,
        text: 'Hej',
        [name]: value,
      })),
    ),
  );
  const invalid = frames.filter((frame) => !clientFrameSchema.safeParse(frame).success);

  for (const frame of frames) socket.send(frame);
  for (const body of brokenBodies) socket.ws.send(body);

  await expect
    .poll(() => socket.received('error').length, { timeout: 30_000 })
    .toBe(invalid.length + brokenBodies.length);
  expect(new Set(socket.received('error').map(({ code }) => code))).toEqual(
    new Set(['invalid_input']),
  );
  expect(socket.ws.readyState).toBe(socket.ws.OPEN);
});
