import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, SectionTitle, TextLink } from '@/components/common';
import { useHoursScope } from '@/hooks/hours/useHoursScope';
import { explain } from '@/store/failures';
import { coachHours } from '@/store/hours';
import { useResource } from '@/store/loader';
import { totalsOfCoach } from '@/utils/hours';
import { MainFigures } from './MainFigures';

/** For an admin: a coach's hours so far, at the gyms that the admin runs. */
export function HoursThisMonth({ coachId: id }: { coachId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refresh } = useResource(coachHours, { id, ...useHoursScope() });

  return (
    <>
      <SectionTitle
        title={t('hours.thisMonth')}
        action={
          <TextLink
            label={t('hours.seeSessions')}
            onPress={() => navigation.navigate('CoachHours', { id })}
          />
        }
      />
      {error && !data ? (
        <Notice
          kind="neutral"
          text={explain(error)}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      ) : (
        <Card>
          <MainFigures totals={data && totalsOfCoach(data)} />
        </Card>
      )}
    </>
  );
}
