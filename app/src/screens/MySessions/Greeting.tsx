import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Stack, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { comingWeeks } from '@/store/myCalendar';
import { useMySessions } from '@/store/sessions';
import { useMe } from '@/store/signIn';
import { isWithin, weekOf } from '@/utils/days';
import { firstName } from '@/utils/firstName';
import { workloadOf } from '@/utils/sessionRules';

export const Greeting = memo(function Greeting({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { name } = useMe();
  const week = weekOf(today);
  const thisWeek = useMySessions(comingWeeks(today)).data?.filter(({ date }) =>
    isWithin(date, week),
  );
  const { count, minutes } = workloadOf(thisWeek ?? []);

  return (
    <Stack gap="none" grow>
      <Text variant="display" heading={1} numberOfLines={1}>
        {t('mySessions.hi')} <Text tone="blue">{firstName(name)}</Text>!
      </Text>
      <Caption>
        {thisWeek
          ? t('mySessions.thisWeek', { count, duration: words.duration(minutes) })
          : t('common.tagline')}
      </Caption>
    </Stack>
  );
});
