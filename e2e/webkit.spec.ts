import { Key } from 'selenium-webdriver';
import { hasWebKit } from '../dev/webkit';
import { expect, nextWeek, test } from './support';
import { addPlan, block, plansOf } from './support/plans';
import { openWebKit } from './support/webkit';

test.skip(!hasWebKit(), 'WebKit is not installed');

test('in WebKit a coach signs in, asks, takes, chats and edits notes', async ({ gym, server }) => {
  test.slow();
  const [anna, erik] = [await gym.addCoach(), await gym.addCoach({ name: 'Erik Sund' })];
  const own = await gym.addSession({ coach: anna });
  const eriks = await gym.addSession({ coach: erik, date: nextWeek(4) });
  await addPlan(anna, { blocks: [block('Legs', 10, '<p>Squats</p>')] });
  await using webKit = await openWebKit();
  const { driver, press, type, text } = webKit;
  await driver.manage().window().setRect({ width: 430, height: 900 });
  await driver.get(server.url);
  await driver.executeScript(() => {
    window.errors = [];
    addEventListener('error', ({ message }) => window.errors.push(message));
    addEventListener('unhandledrejection', ({ reason }) => window.errors.push(String(reason)));
  });

  await test.step('sign in', async () => {
    await type('Email', anna.email);
    await type('Password', anna.password, Key.ENTER);
  });

  await test.step('ask', async () => {
    await press('18:00–19:00');
    await press('Request swap');
    await press('Ask 1 coach');
    await expect.poll(() => erik.api(`GET /sessions/${own.id}`)).toHaveProperty('swap.id');
    await erik.api(`POST /sessions/${own.id}/take`, {});
    await expect.poll(text).not.toContain('Swap requested');
    await press('Back');
  });

  await test.step('chat', async () => {
    await press('Chat');
    await press('Spinning');
    await type('Message', 'Tack för hjälpen!');
    await press('Send');
    await expect
      .poll(() => erik.api(`GET /channels/${gym.concepts.Spinning.id}/messages`))
      .toContainEqual(expect.objectContaining({ text: 'Tack för hjälpen!' }));
  });

  await test.step('take, from a card that the socket brings', async () => {
    await erik.api(`POST /sessions/${eriks.id}/swap`, {});
    await press('Take it');
    await expect
      .poll(() => anna.api(`GET /sessions/${eriks.id}`))
      .toMatchObject({ coachId: anna.id });
    await press('Back');
  });

  await test.step('edit notes', async () => {
    for (const name of ['Session bank', 'My plans', 'Hill intervals', 'Notes and options'])
      await press(name);
    await type('Notes', Key.END);
    await press('Bold');
    await type('Notes', ' 3 * 10');
    await press('Save plan');
    await expect
      .poll(async () => (await plansOf(anna))[0]!.blocks[0]!.notesHtml)
      .toBe('<p>Squats<strong> 3 * 10</strong></p>');
  });

  expect(await driver.executeScript(() => window.errors)).toEqual([]);
});
