import type { HoursEntry } from '@inhopp/contract/hours';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useMe } from '@/store/signIn';
import { capitalised } from '@/utils/dateWords';
import { dotted, noWrap } from '@/utils/dotted';
import { firstName } from '@/utils/firstName';
import { AmountRow } from './AmountRow';
import { LateChangePill } from './LateChangePill';

export function EntryRow({
  entry,
  showGym,
}: {
  entry: HoursEntry;
  showGym: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const words = useDateWords();
  const navigation = useNavigation();
  const narrow = useNarrowLayout();
  const directory = useDirectory();
  const { session, part, minutes, forCoachId } = entry;
  const concept = directory.concept(session.conceptId);
  const gym = directory.gym(session.gymId);
  const when = `${capitalised(words.shortDay(session.date))} ${words.time(session.start, gym.timezone)}`;
  const withdrawn = part === 'moved' || part === 'taken_off';
  const opens = !withdrawn && me.gymIds.includes(gym.id);

  function shortName(id: string | null): string {
    const name = directory.personName(id);
    return name === t('frame.formerCoach') ? name : firstName(name);
  }

  return (
    <AmountRow
      icon={narrow ? undefined : concept.icon}
      hue={concept.color}
      title={concept.name}
      detail={dotted(noWrap(when), showGym && gym.name)}
      amount={minutes ? t('common.minutes', { count: minutes }) : undefined}
      onPress={opens ? () => navigation.navigate('Session', { id: session.id }) : undefined}
      trailing={
        <>
          {part === 'stepped_in' && (
            <Pill hue="green" label={t('hours.for', { name: shortName(forCoachId) })} />
          )}
          {part === 'gave_away' && (
            <Pill hue="orange" label={t('hours.ledIt', { name: shortName(session.coachId) })} />
          )}
          {part === 'cancelled' && <Pill label={t('hours.wasCancelled')} />}
          {part === 'unsettled' && <Pill hue="yellow" label={t('hours.notSettled')} />}
          {withdrawn && <Pill label={t(`hours.withdrawn.${part}`)} />}
          <LateChangePill changes={entry} gymId={gym.id} />
        </>
      }
    />
  );
}
