import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { minutesBetween } from '@/utils/days';
import { hasEnded, hasStarted } from '@/utils/sessionRules';

const countsFromMinutes = 24 * 60;

/** "In 2 h" on the last day, then "In progress", then "Finished". */
export function Countdown({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const words = useDateWords();
  const now = useNow();

  if (hasEnded(session, now)) return <Pill icon="check" label={t('session.finished')} />;
  if (hasStarted(session, now)) return <Pill solid hue="green" label={t('session.inProgress')} />;
  if (minutesBetween(now, session.start) >= countsFromMinutes) return null;
  return <Pill hue="blue" label={words.relative(session.start, now)} />;
}
