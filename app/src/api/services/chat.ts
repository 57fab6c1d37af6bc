import type { AnswerOf } from '@inhopp/contract/calls';
import type { Channel, ImageVariant, Message, MessageRange } from '@inhopp/contract/chat';
import type { LocalFile } from '@/services/localFile';
import { request } from '../client';

export const chatApi = {
  channels: (): Promise<Channel[]> => request('GET /channels'),
  phones: (id: string): Promise<AnswerOf<'GET /channels/:id/phones'>> =>
    request('GET /channels/:id/phones', { params: { id } }),
  members: (id: string): Promise<string[]> =>
    request('GET /channels/:id/members', { params: { id } }),
  messages: (id: string, query: MessageRange): Promise<Message[]> =>
    request('GET /channels/:id/messages', { params: { id }, query }),
  erase: (id: string): Promise<Message> => request('DELETE /messages/:id', { params: { id } }),
  upload: (file: LocalFile, onProgress: (share: number) => void): Promise<{ id: string }> =>
    request('POST /uploads', { file, onProgress }),
  image: (id: string, size: ImageVariant): Promise<Blob> =>
    request('GET /uploads/:id', { params: { id }, query: { size }, responseType: 'blob' }),
};
