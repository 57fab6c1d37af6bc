import type { PickedImage } from '@/services/pickImage';
import { kept } from '@/services/userStorage';
import { createUserStore } from '../lifecycle';

export interface Draft {
  text: string;
  picture?: PickedImage;
}

const prefix = 'chatDraft:';
const blank: Draft = { text: '' };

// Only the text outlives the app: a picked image is a temporary file.
const useDrafts = createUserStore<Partial<Record<string, Draft>>>(() =>
  Object.fromEntries(
    kept.keys(prefix).map((key) => [key.slice(prefix.length), kept.read<Draft>(key)]),
  ),
);

export const useDraft = (channelId: string): Draft =>
  useDrafts((drafts) => drafts[channelId] ?? blank);

export function editDraft(channelId: string, change: Partial<Draft>): void {
  const draft = { ...blank, ...useDrafts.getState()[channelId], ...change };
  useDrafts.setState({ [channelId]: draft });
  const key = prefix + channelId;
  (draft.text ? kept.write(key, { text: draft.text }) : kept.remove(key)).catch(console.warn);
}
