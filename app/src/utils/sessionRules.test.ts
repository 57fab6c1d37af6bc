import { aSession, hugo, maja } from '../../test/records';
import { canTake, comingAfter, isMineToChange, workloadOf } from './sessionRules';

const start = Date.parse(aSession().start);
const before = start - 60_000;
const open = aSession({ coachId: null, status: 'unstaffed' });

test.each([
  ['an unstaffed session', open, maja, before, true],
  ["a colleague's swap", aSession({ status: 'swap_requested' }), hugo, before, true],
  ['my own swap', aSession({ status: 'swap_requested' }), maja, before, false],
  ['a staffed session', aSession(), hugo, before, false],
  ['a cancelled session', { ...open, status: 'cancelled' as const }, maja, before, false],
  ['a concept that I lack', open, { ...maja, conceptIds: [] }, before, false],
  ['a gym that is not mine', open, { ...maja, gymIds: [] }, before, false],
  ['a session at its start', open, maja, start, false],
])('whether Take is offered for %s', (_, session, me, now, offered) => {
  expect(canTake(session, me, now)).toBe(offered);
});

test('only its coach changes a session, and only before it starts', () => {
  expect(isMineToChange(aSession(), maja, before)).toBe(true);
  expect(isMineToChange(aSession(), maja, start)).toBe(false);
  expect(isMineToChange(aSession(), hugo, before)).toBe(false);
  expect(isMineToChange(aSession({ status: 'cancelled' }), maja, before)).toBe(false);
});

test('a workload counts 23:30–00:30 as an hour, and nothing that is cancelled', () => {
  const late = aSession({ start: '2027-01-12T22:30:00Z', end: '2027-01-12T23:30:00Z' });
  const sessions = [aSession(), late, aSession({ status: 'cancelled' })];
  expect(workloadOf(sessions)).toEqual({ count: 2, minutes: 105 });
});

test('coming sessions lie after the chosen day if any do, and are neither over nor cancelled', () => {
  const [over, cancelled, soon, later] = ['11', '13', '14', '20'].map((day) =>
    aSession({
      date: `2027-01-${day}`,
      end: `2027-01-${day}T18:00:00Z`,
      status: day === '13' ? 'cancelled' : 'staffed',
    }),
  );
  const sessions = [over, cancelled, soon, later];
  expect(comingAfter(sessions, '2027-01-01', start)).toEqual([soon, later]);
  expect(comingAfter(sessions, '2027-01-14', start)).toEqual([later]);
  expect(comingAfter(sessions, '2027-01-20', start)).toEqual([]);
  expect(comingAfter(sessions, '2027-01-25', start)).toEqual([soon, later]);
  expect(comingAfter([over, cancelled], '2027-01-12', start)).toEqual([]);
});
