import { expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { useFeedback } from '@/store/feedback';
import { InviteManyScreen } from '.';
import { fakeServer, refuse, settle } from '../../../../test/fakeServer';
import { renderOnPhone } from '../../../../test/phone';
import { maja } from '../../../../test/records';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const server = fakeServer();
const { Navigator, Screen } = createNativeStackNavigator();

async function press(name) {
  await settle(1_000);
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

test('pasted rows become slips, which survive a failure halfway and go to the printer', async () => {
  const coachIds = Array.from({ length: 26 }, (_, index) => `coach-${index}`);
  const person = (id) => ({ id, name: 'Bo <Ek>', email: `${id}@example.com`, language: 'sv' });
  const listed = { sheet: '', gymIds: maja.gymIds, conceptIds: [], status: 'new', problems: [] };
  const rows = coachIds.map((id, line) => ({ ...person(id), ...listed, line }));
  const asked = [];
  server.on('POST /admin/team/preview', () => ({
    rows,
    unmatched: [],
    notes: [],
    unusedColumns: [],
  }));
  server.on('POST /admin/team', () => ({ coachIds, byMail: false, joined: 0, leftOut: 0 }));
  server.on('GET /admin/coaches', () => []);
  server.on('POST /admin/team/slips', ({ body }) =>
    asked.push(body.coachIds.length) === 2
      ? refuse('server_error')
      : { slips: body.coachIds.map((id) => ({ ...person(id), temporaryPassword: `key-${id}` })) },
  );
  await server.signIn({ ...maja, role: 'admin', adminGymIds: maja.gymIds });
  await renderOnPhone(
    <NavigationContainer>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="InviteMany" component={InviteManyScreen} />
      </Navigator>
    </NavigationContainer>,
  );

  fireEvent.changeText(screen.getByLabelText('Or paste the rows'), 'Åsa Ek, asa@example.com');
  await press('Review the list');
  expect(await new File(Paths.cache, 'shared', 'pasted.txt').text()).toBe(
    'Åsa Ek, asa@example.com',
  );
  await press('Invite 26 coaches');
  expect(screen.getByRole('progressbar', { name: '25 of 26 slips made' })).toBeOnTheScreen();
  await press('Try again');
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('Print 26 slips');

  const [[{ html }]] = jest.mocked(printAsync).mock.calls;
  expect(asked).toEqual([25, 1, 1]);
  expect(html.match(/key-coach-\d+/g)).toEqual(coachIds.map((id) => `key-${id}`));
  expect(html).toMatch(/Bo &lt;Ek&gt;[^]*Tillfälligt lösenord/);
  expect(useFeedback.getState().toast).toBeUndefined();
});
