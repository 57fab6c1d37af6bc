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
      expect(wordings.flatMap(Object.values).join()).not.toMatch(/[{}…]|undefined/);
    }
  },
);

test("a summary names the first session by the gym's clock, and counts the rest", () => {
  expect(word({ count: 20 })).toEqual({
    title: 'Du har fått 20 pass',
    body: 'Erik Berg satte dig på Yoga tis 6 juli kl. 00:30, Solna, och 19 till.',
  });
});

test('my own take does not speak of me as someone else', () => {
  expect(word({ actorId: 'maja' }).body).toMatch(/^Du tog Yoga/);
});

test('a deleted person is a former coach', () => {
  expect(word({ kind: 'coach_left' }, { actor: null }, 'en').body).toMatch(
    /^Former coach no longer/,
  );
});

test('a name is never read as a template', () => {
  expect(word({}, { actor: '{what} $&', concept: '{more}' }).body).toMatch(
    /^\{what\} \$& satte dig på \{more\} tis/,
  );
});

test('a message with no text is called a photo', () => {
  expect(wordMessage({ channel: 'Yoga', sender: 'Erik', text: '' }, 'sv').body).toBe('Erik: Bild');
});
