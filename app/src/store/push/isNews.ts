import { askKinds } from '@inhopp/contract/noticePath';
import type { PushSubject } from '@inhopp/contract/notifications';
import { useFeedback } from '../feedback';
import { currentUser } from '../signIn';

/** False for what the user did themselves or can see on the open screen, and during a class. */
export function isNews(
  subject: PushSubject,
  screen?: { name: string; params?: { id?: string } },
): boolean {
  if (useFeedback.getState().fullScreen) return false;
  const openChannel = screen?.name === 'Channel' && screen.params?.id;
  if ('channelId' in subject) return subject.channelId !== openChannel;
  if ('test' in subject) return true;
  const { kind, actorId, session } = subject.notice;
  // A swap's card stands in its concept's channel, which has the concept's id.
  if (kind === 'tagged' && session?.conceptId === openChannel) return false;
  if (askKinds.includes(kind) && screen?.name === 'Openings') return false;
  return actorId !== currentUser()?.id && screen?.name !== 'Inbox';
}
