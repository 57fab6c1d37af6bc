import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import { openAsBlob } from 'node:fs';
import type { ServerEvent } from '@inhopp/contract/socket';
import { WebSocket } from 'ws';
import type { Coach } from './chain';

interface Draft {
  channelId: string;
  text?: string;
  imageId?: string;
}

/** Posts over the socket, as the app does, and waits for the acknowledgement. */
export async function post(url: string, sender: Coach, draft: Draft): Promise<void> {
  const { token } = await sender.api<{ token: string }>('POST /auth/socket-ticket');
  const socket = new WebSocket(`${url}/ws?token=${token}`);
  const id = randomUUID();
  try {
    for await (const [data] of on(socket, 'message', { signal: AbortSignal.timeout(60_000) })) {
      const event = JSON.parse(String(data)) as ServerEvent;
      if (event.type === 'ready') socket.send(JSON.stringify({ type: 'message', id, ...draft }));
      if (event.type === 'error') throw new Error(`A message was refused: ${event.message}`);
      if (event.type === 'message' && event.id === id) return;
    }
  } finally {
    socket.close();
  }
}

/** Returns the image's id. */
export async function uploadImage(url: string, sender: Coach, file: string): Promise<string> {
  const body = new FormData();
  body.set('file', await openAsBlob(file));
  const headers = { Authorization: `Bearer ${sender.token}` };
  const response = await fetch(`${url}/uploads`, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`The upload was refused: ${await response.text()}`);
  return ((await response.json()) as { id: string }).id;
}
