import { screen } from '@testing-library/react-native';
import { fakeServer, returnToApp } from '../../../test/fakeServer';
import { aSession } from '../../../test/records';
import { on, openApp } from '../../../test/schedule';

const server = fakeServer();

// From Sunday 31 January, so that the class belongs to another week and month than today.
const night = aSession({
  room: 'Night club',
  date: '2027-01-31',
  start: '2027-01-31T22:30:00.000Z',
  end: '2027-02-01T00:00:00.000Z',
});
const sessions = [night, aSession(on('2027-02-01'))];

test.each(['MySessions', 'Planning'])(
  '%s has a 23:30–01:00 class under Today until it ends',
  async (name) => {
    jest.setSystemTime(new Date('2027-01-31T23:10:00Z'));
    server.on('GET /sessions', ({ query }) =>
      sessions.filter(({ date }) => date >= query.from && date <= query.to),
    );
    await server.signIn();
    await openApp(name);
    expect(screen.getByText(/Night club/)).toBeOnTheScreen();

    jest.setSystemTime(new Date('2027-02-01T00:00:00Z'));
    await returnToApp();
    expect(screen.queryByText(/Night club/)).toBeNull();
  },
);
