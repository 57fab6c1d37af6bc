import { daysOfEvent } from '@/utils/eventDays';
import { draftOf, editOf, startingOn } from './eventDraft';

const zone = 'Europe/Stockholm';
const party = {
  id: 'a',
  gymId: 'b',
  title: 'Party',
  place: '',
  description: '',
  start: '2027-01-15T19:00:00.000Z',
  end: '2027-01-15T23:00:00.000Z',
};

test('an event that ends at midnight stands on one day, and is edited with the next as its last', () => {
  expect(daysOfEvent(party, zone)).toEqual({ from: '2027-01-15', to: '2027-01-15' });
  expect(draftOf(party, zone)).toMatchObject({
    date: '2027-01-15',
    startTime: '20:00',
    endDate: '2027-01-16',
    endTime: '00:00',
  });
});

test('the last day follows the first, unless the first is emptied', () => {
  const draft = draftOf(party, zone);

  expect(startingOn('2027-01-31', draft)).toEqual({ date: '2027-01-31', endDate: '2027-02-01' });
  expect(startingOn('', draft)).toEqual({ date: '' });
});

test('an edit holds only what was changed, a return to one day included', () => {
  const draft = draftOf(party, zone);

  expect(editOf(draft, { ...draft, title: 'Fest' })).toEqual({ title: 'Fest' });
  expect(editOf(draft, { ...draft, endDate: undefined })).toEqual({ endDate: null });
});
