import { addDays } from '@inhopp/contract/days';
import { likelyNextTerm } from './nextTerm';

const monday = (week: number) => addDays('2027-01-04', 7 * week);
const planned = (...counts: number[]) =>
  counts.map((sessions, week) => ({ monday: monday(week), sessions }));

test('a full week is copied to the Monday after the term, whatever stray event follows', () => {
  expect(likelyNextTerm(planned(60, 50, 50, 42, 20, 1), monday(1))).toEqual({
    weekOf: monday(2),
    from: monday(5),
  });
});

test('a term that ended long ago is followed from next Monday', () => {
  expect(likelyNextTerm(planned(50), monday(9))).toEqual({ weekOf: monday(0), from: monday(9) });
  expect(likelyNextTerm([], monday(9))).toEqual({ from: monday(9) });
});
