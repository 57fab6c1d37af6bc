import type { WeeklyClass } from '@inhopp/contract/coachPage';
import { daysBetween } from '@inhopp/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';

/** Tuesday 18:00 · Spinning */
export function useClassName({ date, startTime, conceptId }: WeeklyClass): string {
  const weekday = capitalised(useDateWords().longWeekday(date));
  return dotted(`${weekday} ${startTime}`, useDirectory().concept(conceptId).name);
}

export function ClassRow({
  weekly,
  onPress,
}: {
  weekly: WeeklyClass;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { gym, concept } = useDirectory();
  const { icon, color } = concept(weekly.conceptId);
  const { dayAndMonth, daySpan } = useDateWords();
  const beginsLater = daysBetween(useToday(), weekly.date) > 7;
  const days = beginsLater
    ? daySpan({ from: weekly.date, to: weekly.lastDate })
    : t('coachPage.regular.until', { day: dayAndMonth(weekly.lastDate) });

  return (
    <ListRow
      bold
      icon={icon}
      hue={color}
      title={useClassName(weekly)}
      detail={dotted(
        gym(weekly.gymId).name,
        t('coachPage.sessions', { count: weekly.weeks }),
        days,
      )}
      onPress={onPress}
    />
  );
}
