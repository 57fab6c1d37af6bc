import { expect, test } from './support';
import { press } from './support/schedule';

test('a coach with a day job is not asked, and can be called once they share their number', async ({
  gym,
  openAs,
}) => {
  const [anna, maja] = [await gym.addCoach(), await gym.addCoach({ name: 'Maja Lind' })];
  const session = await gym.addSession({ coach: maja, startTime: '09:00', endTime: '10:00' });
  const page = await openAs(anna, 'time-away');

  await page.getByRole('radio', { name: 'Usual week' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(35);
  await page.getByRole('checkbox', { name: 'Tue 8–11' }).click();
  await press(page, 'Save');
  await expect(page.getByText('Your usual week is saved')).toBeVisible();
  expect(await maja.api(`POST /sessions/${session.id}/swap`, {})).toMatchObject({
    taggedUserIds: [],
  });

  const admin = await openAs(gym.admin, `sessions/${session.id}`);
  await press(admin, /^(Change|Assign) coach$/);
  await expect(admin.getByRole('dialog').getByText('Usually busy')).toBeVisible();

  await page.goto('account');
  await press(page, /^Phone number/);
  const number = page.getByRole('textbox', { name: /^Number/ });
  await number.fill('evenings only');
  await press(page, 'Save');
  await expect(page.getByText(/^Enter a phone number/)).toBeVisible();
  await number.fill('+46 (0)70-174 06 10');
  await page.getByRole('switch', { name: /Show it to colleagues/ }).click();
  await press(page, 'Save');
  await expect(page.getByText('Your number is saved')).toBeVisible();

  const colleague = await openAs(maja, `chat/${gym.id}`);
  await press(colleague, /^3 /);
  await expect(colleague.getByRole('button', { name: /^Call / })).toHaveAccessibleName(
    'Call Anna Berg',
  );
  const opened = await colleague.evaluateHandle(() => {
    const addresses: string[] = [];
    window.open = (address) => (addresses.push(String(address)), null);
    return addresses;
  });
  await press(colleague, 'Text Anna Berg');
  expect(await opened.jsonValue()).toEqual(['sms:+46701740610']);
});
