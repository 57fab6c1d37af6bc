import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { makeChain } from '../../test/chain';
import { everyCall, furnishChain, sampleOf, sendSample } from '../../test/samples';
import { useServer } from '../../test/server';
import { features } from '.';

const server = useServer();
const guarded = everyCall.filter(({ access }) => access !== 'public');
const anything = { id: randomUUID(), input: {} };

test('the server has one route for each call of the contract, and describes them all', async () => {
  const keys = everyCall.map(({ key }) => key).sort();
  expect(features.flatMap(({ routes }) => routes.map(({ key }) => key)).sort()).toEqual(keys);

  const { paths } = await server.client().get('/openapi.json');
  const described = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  );
  expect(described.sort()).toEqual(keys);
});

test('only what comes before sign-in is public, and everything under /admin is for admins', () => {
  for (const { key, access } of everyCall) {
    if (access === 'public')
      expect(key).toMatch(/ \/(health|about|unsubscribe|setup|auth|calendar\.ics)\b/);
    if (key.includes('/admin/')) expect(access, key).toBe('admin');
  }
});

test('every other call refuses a missing or unknown token', async () => {
  for (const call of guarded) {
    for (const token of [undefined, 'unknown']) {
      expect((await sendSample(server.client(token), call, anything)).status, call.key).toBe(401);
    }
  }
});

test("every admin's call refuses a coach", async () => {
  const coach = await (await makeChain(server)).addMember('Maja Lind');
  for (const call of guarded.filter(({ access }) => access === 'admin')) {
    expect((await sendSample(coach, call, anything)).body.code, call.key).toBe('admin_only');
  }
});

test("every call refuses each id of another chain, where it accepts the caller's own", async () => {
  const foreign = await furnishChain(server);
  for (const call of guarded) {
    const theirs = sampleOf(call, foreign);
    const idFields = Object.keys(theirs.input).filter((name) => /Ids?$/.test(name));
    if (!theirs.id && idFields.length === 0) continue;
    const chain = await furnishChain(server);
    const own = sampleOf(call, chain);
    const codeOf = async (changes: object) => {
      const { body } = await sendSample(chain.admin, call, { ...own, ...changes });
      // Taking several answers with a refusal for each.
      return (body?.refused?.[0] ?? body)?.code;
    };

    if (theirs.id) expect.soft(await codeOf({ id: theirs.id }), call.key).toBe('not_found');
    for (const name of idFields) {
      const code = await codeOf({ input: { ...own.input, [name]: theirs.input[name] } });
      expect
        .soft(code, `${call.key} ${name}`)
        .toBe(name === 'coachId' ? 'coach_unavailable' : 'not_found');
    }
    expect.soft(await codeOf({}), call.key).not.toBe('not_found');
  }
}, 300_000);
