import type { Opening } from '@inhopp/contract/swaps';
import { useMemo } from 'react';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useMe } from '@/store/signIn';
import { cardsBySection, type OpeningCard } from '@/utils/openingCards';

type Cards<Row extends Opening> = Record<'main' | 'usuallyBusy' | 'declined', OpeningCard<Row>[]>;

/** The openings as they are listed and counted: a series is one, and what is put to me is first. */
export function useOpeningCards<Row extends Opening>(rows: Row[] | undefined): Cards<Row> {
  const me = useMe();
  const { gym } = useDirectory();
  const { timeSpan } = useDateWords();

  return useMemo(() => {
    const {
      putToMe = [],
      usual = [],
      usuallyBusy = [],
      declined = [],
    } = cardsBySection(rows ?? [], me, (session) => timeSpan(session, gym(session.gymId).timezone));
    return { main: [...putToMe, ...usual], usuallyBusy, declined };
  }, [rows, me, gym, timeSpan]);
}
