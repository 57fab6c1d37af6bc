import { linkFrom, previewNotes, readNotes } from './notes';

test('marks nest, and entities and line breaks become text', () => {
  const [{ runs }] = readNotes(
    '<p><b>Up <em>now</em></b><br><a href="https://example.com">&lt;</a></p>',
  );

  expect(runs).toEqual([
    { text: 'Up ', bold: true },
    { text: 'now', bold: true, italic: true },
    { text: '\n' },
    { text: '<', link: 'https://example.com' },
  ]);
});

test('lists keep their numbers and depth', () => {
  const html = '<ol start="3"><li><p>A</p><p>more</p><ul><li>B</li></ul></li>\n<li>C</li></ol>End';

  expect(readNotes(html).map(({ depth, marker }) => [depth, marker])).toEqual([
    [1, '3.'],
    [1, undefined],
    [2, '•'],
    [1, '4.'],
    [0, undefined],
  ]);
  expect(previewNotes(html)).toBe('A · more · B · C · End');
});

test('only an http(s) address becomes a link', () => {
  expect(readNotes('<a href="javascript:run()">Go</a>')[0].runs).toEqual([{ text: 'Go' }]);
  expect(linkFrom(' example.com/a?b=c ')).toBe('https://example.com/a?b=c');
  expect(linkFrom('http://example.com')).toBe('http://example.com');
  for (const typed of ['', 'playlist', 'a b.com', 'javascript:window.run()', 'maja@example.com']) {
    expect(linkFrom(typed)).toBeUndefined();
  }
});

test('a blank line sets the next paragraph apart', () => {
  const paragraphs = readNotes('<p></p><p>A</p><p></p><p>B</p><p>C</p><p></p>');
  expect(paragraphs.map(({ afterBlankLine }) => afterBlankLine)).toEqual([false, true, false]);
});
