import { expect, type Page } from '@playwright/test';
import type { Member } from './gym';
import type { TestServer } from './server';

export const conversation = (page: Page) => page.getByRole('log');
export const messageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const swapCard = (page: Page) => page.getByRole('group', { name: 'Swap request' });

/** Types a message in the open channel, and waits until the server has it. */
export async function write(page: Page, text: string) {
  await messageField(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(conversation(page).getByText(text, { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sending' })).toHaveCount(0);
}

/** Gives an empty channel a long history: "Message 1", "Message 2" and so on, a minute apart. */
export async function fillChannel(server: TestServer, id: string, sender: Member, count: number) {
  await server.sql(
    `with posted as (
       insert into messages (id, channel_id, position, seq, sender_id, text, created_at)
       select gen_random_uuid(), $1, n, n, $2, 'Message ' || n, now() - ($3::int - n) * interval '1 min'
       from generate_series(1, $3::int) n
     )
     update channels set last_position = $3::int, last_seq = $3::int where id = $1`,
    [id, sender.id, count],
  );
}
