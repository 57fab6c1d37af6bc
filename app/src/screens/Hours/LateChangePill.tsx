import type { LateChanges } from '@inhopp/contract/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { dayIn } from '@/utils/days';

interface Props {
  changes: LateChanges;
  /** The session's. Without it, the pill is about all of a coach's sessions. */
  gymId?: string;
}

export function LateChangePill({
  changes: { correctedAt, addedAt },
  gymId,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const words = useDateWords();
  const { gym, homeZone } = useDirectory();
  const latest = (addedAt ?? '') > (correctedAt ?? '') ? addedAt : correctedAt;
  if (!latest) return null;

  const date = words.dayAndMonth(dayIn(latest, gymId ? gym(gymId).timezone : homeZone));
  if (correctedAt) return <Pill hue="purple" label={t('hours.corrected', { date })} />;
  return <Pill label={t(gymId ? 'hours.added' : 'hours.sessionAdded', { date })} />;
}
