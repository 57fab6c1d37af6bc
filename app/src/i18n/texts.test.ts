import { expect, test } from '@jest/globals';
import * as en from './en';
import * as sv from './sv';

const blanksIn = (texts) =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/{{(?!count)\w+/g))].sort()
    : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, blanksIn(text)]));

test('each text has the same blanks in both languages', () => {
  expect(blanksIn(sv)).toEqual(blanksIn(en));
});
