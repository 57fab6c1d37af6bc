import type { Concept } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { dotted } from '@/utils/dotted';

type Described = Pick<Session, 'gymId' | 'conceptId' | 'room' | 'start' | 'end'>;

interface SessionWords {
  concept: Concept;
  gymName: string;
  zone: string;
  /** Södermalm · Studio 1 */
  place: string;
  /** 18:00–18:45 */
  hours: string;
  /** Within a sentence: "tomorrow 06:30" */
  when: string;
  /** Spinning · tomorrow 06:30 · Södermalm */
  summary: string;
}

/** How a session is spoken of, in the user's language and its gym's time zone. */
export function useSessionWords(): (session: Described) => SessionWords {
  const words = useDateWords();
  const directory = useDirectory();
  const now = useNow();

  return (session) => {
    const { name, timezone } = directory.gym(session.gymId);
    const concept = directory.concept(session.conceptId);
    const when = words.momentInText(session.start, timezone, now);
    return {
      concept,
      gymName: name,
      zone: timezone,
      place: dotted(name, session.room),
      hours: words.timeSpan(session, timezone),
      when,
      summary: dotted(concept.name, when, name),
    };
  };
}
