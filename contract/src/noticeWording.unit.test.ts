import { expect, test } from 'vitest';
import { languages } from './choices';
import { wordMessage, wordNotice } from './noticeWording';
import { switchOf } from './pushSwitches';

const names = {
  actor: 'Erik Berg',
  concept: 'Yoga',
  gym: { name: 'Solna', timezone: 'Europe/Stockholm' },
};
const notice = {
  kind: 'assigned',
  actorId: 'erik',
  count: 1,
  parts: [],
  session: { start: '2027-07-05T22:30:00.000Z' },
};
const word = (fields = {}, otherNames = {}, language = 'sv') =>
  wordNotice({ ...notice, ...fields }, { ...names, ...otherNames }, { id: 'maja', language });

test.each(languages)(
  'every kind has a title of its own in %s, with no gap unfilled',
  (language) => {
    for (const count of [1, 3]) {
      const wordings = Object.keys(switchOf).map((kind) => word({ kind, count }, {}, language));
      expect(new Set(wordings.map(({ title }) => title)).size).toBe(wordings.length);
      expect(wordings.flatMap(Object.values).join()).not.toMatch(/[{}]|undefined/);
    }
  },
);

test("a summary counts the sessions, and names the first by the gym's clock", () => {
  expect(word({ count: 20 })).toEqual({
    title: 'Erik Berg gav dig 20 pass',
    body: 'Det första: Yoga · tis 6 juli 00:30 · Solna',
  });
});

test('several kinds of news about my sessions share a title, and each is counted', () => {
  const parts = [
    { kind: 'unassigned', count: 1 },
    { kind: 'moved', count: 4 },
    { kind: 'coach_needed', count: 2 },
  ];
  expect(word({ kind: 'unassigned', count: 7, parts })).toEqual({
    title: 'Erik Berg ändrade 5 av dina pass',
    body: '1 är inte längre ditt. 4 är flyttade eller ändrade. Det första: Yoga · tis 6 juli 00:30 · Solna. 2 pass saknar instruktör',
  });
});

test('a moved session says what it was, with the day only if that changed', () => {
  expect(word({ previousStart: '2027-07-06T05:00:00.000Z' }).body).toMatch(/\(tidigare 07:00\)$/);
  expect(word({ previousStart: '2027-07-05T05:00:00.000Z' }).body).toMatch(/mån 5 juli 07:00\)$/);
});

test('my own take does not speak of me as someone else', () => {
  expect(word({ actorId: 'maja' }).title).toBe('Passet är ditt');
});

test('a deleted person is a former coach', () => {
  expect(word({ kind: 'tagged' }, { actor: null }, 'en').title).toBe(
    'Former coach asks for a swap',
  );
});

test('a name is never read as a template', () => {
  expect(word({}, { actor: '{count} $&' }).title).toBe('{count} $& gav dig ett pass');
});

test('a message with no text is called a photo', () => {
  expect(wordMessage({ channel: 'Yoga', sender: 'Erik', text: '' }, 'sv').body).toBe('Erik: Bild');
});
