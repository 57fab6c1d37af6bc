import type { Locator } from '@playwright/test';
import { expect, type Member, nextWeek, test } from './support';
import { swapCard } from './support/chat';
import { mainOf, press } from './support/schedule';

/** Holds a finger over a button. The returned function taps that spot, whatever is there by then. */
async function aimAt(button: Locator) {
  await expect(button).toBeEnabled();
  const { x, y, width, height } = (await button.boundingBox())!;
  const spot = { x: x + width / 2, y: y + height / 2 };

  // In the page, so that the tap comes 300 ms after the text however busy the machine is.
  return (afterText: string) =>
    button.page().evaluate(
      async ({ x, y, afterText }) => {
        while (!document.body.innerText.includes(afterText))
          await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve, 300));
        const target = document.elementFromPoint(x, y) as HTMLElement;
        target.click();
        return target.closest('[role=button]')?.textContent;
      },
      { ...spot, afterText },
    );
}

const ledBy = async (coach: Member) =>
  (await coach.api(`GET /sessions?from=${nextWeek(1)}&to=${nextWeek(7)}`)).map(({ room }) => room);

test('in Needs coach, a double tap takes one class, a late tap none, and Undo gives it back', async ({
  gym,
  openAs,
}) => {
  const [anna, hugo] = [await gym.addCoach(), await gym.addCoach({ name: 'Hugo Ek' })];
  const sessions = [];
  for (const hour of [15, 16, 17])
    sessions.push(
      await gym.addSession({
        room: `Room ${hour}`,
        startTime: `${hour}:00`,
        endTime: `${hour}:45`,
      }),
    );
  const page = await openAs(anna, `planning?date=${nextWeek(2)}`);
  await page.getByRole('radio', { name: /^Needs coach/ }).click();
  const take = (hour: number) =>
    page.getByRole('button', { name: new RegExp(`^Take .* ${hour}:00`) });
  await expect(take(17)).toBeEnabled();
  const lastPlace = await take(17).boundingBox();

  const secondTap = (await aimAt(take(15)))('It’s yours');
  await take(15).click();
  expect(await secondTap).toBe('Undo');
  expect(await ledBy(anna)).toEqual(['Room 15']);
  await press(page, /^Undo taking/);
  await expect(take(15)).toBeVisible();

  await hugo.api(`POST /sessions/${sessions[1].id}/take`, {});
  await expect(mainOf(page).getByRole('button', { name: 'Hugo Ek · Room 16' })).toContainText(
    'Taken',
  );
  expect(await take(17).boundingBox()).toEqual(lastPlace);
  expect(await ledBy(anna)).toEqual([]);
});

test('a class that arrives under my finger in Sessions you can take is not taken', async ({
  gym,
  openAs,
}) => {
  const anna = await gym.addCoach();
  await gym.addSession();
  const page = await openAs(anna, 'openings');

  const tap = (await aimAt(page.getByRole('button', { name: /^Take/ })))('Early room');
  await gym.addSession({ room: 'Early room', startTime: '06:00', endTime: '07:00' });
  expect(await tap).toBe('Take');

  await press(page, /^Take .* 18:00/);
  await expect.poll(() => ledBy(anna)).toEqual(['Studio 1']);
});

test('a card that arrives under my finger in chat is not taken, and a card’s take is undone', async ({
  gym,
  openAs,
}) => {
  const [anna, maja] = [await gym.addCoach(), await gym.addCoach({ name: 'Maja Lind' })];
  const wanted = await gym.addSession({ coach: maja });
  const early = await gym.addSession({
    coach: maja,
    room: 'Early room',
    startTime: '06:00',
    endTime: '07:00',
  });
  await maja.api(`POST /sessions/${wanted.id}/swap`, {});
  const page = await openAs(anna, `chat/${gym.concepts.Spinning.chatChannelId}`);
  const card = swapCard(page).filter({ hasText: '18:00' });

  const tap = (await aimAt(card.getByRole('button', { name: 'Take it' })))('Early room');
  await maja.api(`POST /sessions/${early.id}/swap`, {});
  expect(await tap).toBe('Take it');

  await card.getByRole('button', { name: 'Take it' }).click();
  await expect(card).toContainText('Taken by');
  expect(await ledBy(anna)).toEqual(['Studio 1']);
  await press(page, 'Undo');
  await expect(card.getByRole('button', { name: 'Take it' })).toBeVisible();
  expect(await ledBy(maja)).toEqual(['Early room', 'Studio 1']);
});
