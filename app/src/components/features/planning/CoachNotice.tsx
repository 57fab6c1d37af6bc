import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useKeyboardOpen } from '@/hooks/layout/useKeyboardOpen';
import { isRefusal } from '@/store/failures';
import { type CoachFit, objectionsTo } from '@/utils/coachFit';
import { type Subject, useFitWords } from './useFitWords';

interface Props {
  subject: Subject;
  /** Of the coach who gets every session of the save, if one does. */
  fit: CoachFit | undefined;
  /** Why the last save failed. */
  failure: unknown;
  /** Saves again, with no coach on the dates that clash. */
  onLeaveUnstaffed?: () => void;
}

/** Before a save, what speaks against the chosen coach. After a clash, who and when. */
export function CoachNotice({
  subject,
  fit,
  failure,
  onLeaveUnstaffed,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const words = useFitWords(subject);
  const typing = useKeyboardOpen();

  if (isRefusal(failure, 'overlap')) {
    const dates = failure.details.dates as string[];
    const explainsIt = fit?.clashes.length === dates.length;
    const label = t('coachFit.leaveUnstaffed', { count: dates.length });
    return (
      <Notice
        kind="error"
        title={t('refusals.overlap')}
        text={
          explainsIt
            ? words.sentence(fit, 'busy')
            : t('coachFit.clashOn', { dates: words.dates(dates) })
        }
        action={onLeaveUnstaffed && { label, onPress: onLeaveUnstaffed }}
      />
    );
  }

  const text =
    fit &&
    objectionsTo(fit)
      .map((objection) => words.sentence(fit, objection))
      .join('\n');
  // With the keyboard open, it would cover the field on a small phone.
  return text && !typing ? <Notice kind="warning" text={text} /> : null;
}
