import { kept } from '@/services/userStorage';
import { createUserStore } from '../lifecycle';
import { erasePicture, keepPicture, type Picture, restorePicture, withoutUri } from './pictures';

export interface Draft {
  text: string;
  picture?: Picture;
}

const prefix = 'chatDraft:';
const blank: Draft = { text: '' };

const useDrafts = createUserStore<Partial<Record<string, Draft>>>(() =>
  Object.fromEntries(
    kept.keys(prefix).map((key) => [key.slice(prefix.length), kept.read<Draft>(key)]),
  ),
);

export const useDraft = (channelId: string): Draft =>
  useDrafts((drafts) => drafts[channelId] ?? blank);

const draftOf = (channelId: string): Draft => useDrafts.getState()[channelId] ?? blank;

export function editDraft(channelId: string, change: Partial<Draft>): void {
  const { text, picture } = { ...draftOf(channelId), ...change };
  useDrafts.setState({ [channelId]: { text, picture } });
  const key = prefix + channelId;
  const stored = { text, picture: withoutUri(picture) };
  (text || picture ? kept.write(key, stored) : kept.remove(key)).catch(console.warn);
}

/** Adds, replaces or removes a draft's picture. */
export function setDraftPicture(channelId: string, picture: Picture | undefined): void {
  const replaced = draftOf(channelId).picture;
  if (replaced) erasePicture(replaced);
  if (picture) keepPicture(picture);
  editDraft(channelId, { picture });
}

export async function restoreDraftPictures(): Promise<void> {
  for (const channelId of Object.keys(useDrafts.getState())) {
    const stored = draftOf(channelId).picture;
    const picture = stored && (await restorePicture(stored));
    if (picture && draftOf(channelId).picture === stored)
      editDraft(channelId, { picture: picture.uri ? picture : undefined });
  }
}
