import { expect, test } from 'vitest';
import { sanitiseNotes } from './notes';

test.each([
  '<p>Easy spin, <strong>90 rpm</strong><br>then <em>stand</em></p>',
  '<ul><li><p>Calves</p><ol start="3"><li><p>Left</p></li></ol></li></ul>',
  '<p><a href="https://example.com/list?a=1&amp;b=2">Playlist</a></p>',
  '<p>Puls &lt; 140 &amp; "lugnt" 🚴</p>',
])('keeps %s', (html) => {
  expect(sanitiseNotes(html)).toBe(html);
});

test.each([
  ['<script>run()</script><style>p{}</style>Go', 'Go'],
  ['<img src=x onerror="run()"><svg onload="run()"></svg><iframe src="/"></iframe>Go', 'Go'],
  ['<p style="color:red" onmouseover="run()">Go</p>', '<p>Go</p>'],
  ['<a href="javascript:run()">Go</a>', 'Go'],
  ['<a href=" jav&#x61;script:run()">Go</a>', 'Go'],
  ['<a href="data:text/html,x">Go</a>', 'Go'],
  ['<a href="//example.com">Go</a> <a href="/me">on</a>', 'Go on'],
  [
    '<a href="/me">Go</a> <a href="http://example.com" onclick="run()">on</a>',
    'Go <a href="http://example.com">on</a>',
  ],
  ['<h1>Warm-up</h1><h2>Climb</h2>', '<p>Warm-up</p><p>Climb</p>'],
  [
    '<table><tr><td>Squat</td><td>3</td></tr><tr><td><p>Lunge</p></td><td>4</td></tr></table>',
    '<p>Squat\u20033</p><p>Lunge\u20034</p>',
  ],
])('%s becomes %s', (html, clean) => {
  expect(sanitiseNotes(html)).toBe(clean);
});
