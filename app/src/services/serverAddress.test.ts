import { originOf } from './serverAddress';

test.each([
  ['Inhopp.Puls.se', 'https://inhopp.puls.se'],
  ['http://inhopp.puls.se/app/sign-in', 'https://inhopp.puls.se'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://10.0.0.5:3000/app/', 'http://10.0.0.5:3000'],
  ['https://172.16.0.2', 'https://172.16.0.2'],
  ['reception.local:3000', 'http://reception.local:3000'],
  ['http://172.32.0.2', 'https://172.32.0.2'],
  ['http://192.168.1.20.puls.se', 'https://192.168.1.20.puls.se'],
  ['maja@puls.se', undefined],
  ['', undefined],
])('"%s" is the server at %s', (typed, origin) => {
  expect(originOf(typed)).toBe(origin);
});
