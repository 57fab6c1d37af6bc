import { timezone } from '@inhopp/contract/fields';
import { expect, test } from 'vitest';
import { toInstant } from './localTime';

function canConvert(zone: string) {
  try {
    return Boolean(toInstant({ date: '2027-01-12', time: '18:00' }, zone));
  } catch {
    return false;
  }
}

test('a gym may have exactly those time zones that times can be converted in', () => {
  const short = ['UTC', 'GMT', 'CET', 'EET', 'EST', 'Cuba', 'PST', 'ist', 'BST', 'CST', 'JST'];
  const zones = [...Intl.supportedValuesOf('timeZone'), ...short];
  expect(zones.filter((zone) => timezone.safeParse(zone).success)).toEqual(
    zones.filter(canConvert),
  );
});
