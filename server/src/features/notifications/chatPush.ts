import type { Transaction } from '../../platform/database/database';

type PostedMessage = Record<'chainId' | 'channelId' | 'messageId' | 'senderId', string>;

export async function pushChatMessage(tx: Transaction, message: PostedMessage): Promise<void> {
  tx.jobs.push({ kind: 'push message', data: message });
}
