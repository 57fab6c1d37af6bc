import { wordNotice, type Wording } from '@inhopp/contract/noticeWording';
import type { InboxNotice } from '@inhopp/contract/notifications';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useLanguage } from '@/hooks/time/useDateWords';
import { useMe } from '@/store/signIn';

/** Words a notice with today's names, in the user's language. */
export function useNoticeWords(): (notice: InboxNotice) => Wording {
  const { personName, concept, gym } = useDirectory();
  const reader = { id: useMe().id, language: useLanguage() };

  return (notice) => {
    const { actorId, session, removal, away } = notice;
    const subject = removal ?? away;
    const conceptIds = session ? [session.conceptId] : (removal?.conceptIds ?? []);
    const names = {
      actor: personName(actorId),
      coach: subject && personName(subject.coachId),
      concept: conceptIds.map((id) => concept(id).name).join(', '),
      gym: session && gym(session.gymId),
    };
    return wordNotice(notice, names, reader);
  };
}
