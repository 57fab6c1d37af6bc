import type { openings as english } from '../en/openings';

export const openings: typeof english = {
  count_one: '{{shown}} pass du kan ta',
  count_other: '{{shown}} pass du kan ta',
  requestCount_one: '{{count}} öppen vikarieförfrågan',
  requestCount_other: '{{count}} öppna vikarieförfrågningar',
  next: 'Närmast: {{concept}}, {{when}}',
  show: 'Visa',
  toTake: 'Att ta',
  myRequests: 'Mina förfrågningar',
  nextToMine: 'Intill ditt pass',
  asked_zero: 'Ingen att fråga',
  asked_one: '{{count}} tillfrågad',
  asked_other: '{{count}} tillfrågade',
  closed: 'Går inte längre att ta',
  none: 'Inga pass att ta just nu',
  noneHint:
    'Här visas pass i dina koncept som behöver en instruktör och inte krockar med dina egna.',
  noRequests: 'Inga öppna förfrågningar',
  noRequestsHint:
    'Kan du inte leda ett pass? Öppna det och sök vikarie, eller sök för flera dagar på en gång.',
  planTimeAway: 'Planera frånvaro',
};
