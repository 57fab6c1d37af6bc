import { aFit } from '../../test/planning';
import { bestFirst, objectionsTo } from './coachFit';

const [first, second] = ['2027-01-12', '2027-01-19'];
const clashOn = (date) => ({ date, start: `${date}T17:00:00.000Z`, conceptId: null });
const coach = (name, fields = {}) => ({ ...aFit({ id: name }, fields), name });

test('free coaches come first, then those who miss few dates, then those without the concept', () => {
  const inOrder = [
    coach('Zara'),
    coach('Åsa'),
    coach('Tight', { tightDates: [first] }),
    coach('Once away', { awayDates: [first] }),
    coach('Busy once', { clashes: [clashOn(first)] }),
    coach('Away twice', { awayDates: [first, second] }),
    coach('Another concept', { qualified: false }),
  ];

  expect(bestFirst([...inOrder].reverse())).toEqual(inOrder);
});

test('every objection is named, the weightiest first', () => {
  const fields = {
    qualified: false,
    clashes: [clashOn(first)],
    awayDates: [second],
    tightDates: [second],
  };

  expect(objectionsTo(coach('Hugo', fields))).toEqual(['busy', 'unqualified', 'away', 'tight']);
  expect(objectionsTo(coach('Maja'))).toEqual([]);
});
