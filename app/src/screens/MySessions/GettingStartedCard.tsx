import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, ListRow, Stack, Title, type GlyphName } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useResource } from '@/store/loader';
import { firstSteps } from '@/store/setup';
import { useMe } from '@/store/signIn';
import type { Hue } from '@/theme';

interface StepProps {
  name: 'gyms' | 'concepts' | 'coaches' | 'sessions' | 'timetable' | 'ownConcepts';
  icon: GlyphName;
  hue: Hue;
  done?: boolean;
  onPress: () => void;
}

function Step({ name, done, ...row }: StepProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`setup.steps.${name}.title`);

  if (done)
    return <ListRow {...row} icon="check" hue="green" title={title} detail={t('common.done')} />;
  return <ListRow {...row} bold title={title} detail={t(`setup.steps.${name}.text`)} />;
}

/** Leads an admin on from set-up. It draws nothing once the gym has coaches and sessions. */
export function GettingStartedCard(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const { ready, adminGyms, concepts } = useDirectory();
  const { data } = useResource(firstSteps, me.role === 'admin' ? undefined : null);
  if (!ready || !data || (data.hasCoaches && data.hasSessions)) return null;

  return (
    <Card animated gap="xs">
      <Title>{t('setup.next')}</Title>
      <Caption>{t('setup.nextHint')}</Caption>
      <Stack gap="none">
        {adminGyms.length === 1 && !data.hasCoaches && (
          <Step name="gyms" icon="gym" hue="yellow" onPress={() => navigate('Gyms')} />
        )}
        {concepts.length === 0 && (
          <Step name="concepts" icon="palette" hue="pink" onPress={() => navigate('Gyms')} />
        )}
        <Step
          name="coaches"
          icon="user-add"
          hue="blue"
          done={data.hasCoaches}
          onPress={() => navigate('Coach')}
        />
        <Step
          name="sessions"
          icon="calendar"
          hue="teal"
          done={data.hasSessions}
          onPress={() => navigate('SessionForm')}
        />
        {!data.hasSessions && (
          <Step
            name="timetable"
            icon="upload"
            hue="purple"
            onPress={() => navigate('ImportTimetable')}
          />
        )}
        {concepts.length > 0 && me.conceptIds.length === 0 && (
          <Step
            name="ownConcepts"
            icon="run"
            hue="orange"
            onPress={() => navigate('Coach', { id: me.id, view: 'settings' })}
          />
        )}
      </Stack>
    </Card>
  );
}
