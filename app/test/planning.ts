import type { CoachFit } from '@/utils/coachFit';

export const aFit = ({ id }: { id: string }, fields: Partial<CoachFit> = {}): CoachFit => ({
  userId: id,
  qualified: true,
  clashes: [],
  awayDates: [],
  takenOffDates: [],
  tightDates: [],
  ...fields,
});
