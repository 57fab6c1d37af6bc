import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Stack, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useMe } from '@/store/signIn';
import { firstName } from '@/utils/firstName';
import { workloadOf } from '@/utils/sessionRules';

export function Greeting({ thisWeek }: { thisWeek: Session[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { name } = useMe();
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
}
