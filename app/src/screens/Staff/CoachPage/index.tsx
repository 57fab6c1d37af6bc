import type { Coach } from '@inhopp/contract/staff';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/common';
import { OnlineButton, Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { coachOverview } from '@/store/coachPage';
import { useResource } from '@/store/loader';
import { useMe } from '@/store/signIn';
import { LeaveSheet } from '../../TimeAway/LeaveSheet';
import { AccessFields } from '../AccessFields';
import { AccountActions } from '../AccountActions';
import { CoachProfile } from '../CoachProfile';
import { useMembershipForm } from '../useMembershipForm';
import { Overview } from './Overview';

const views = ['overview', 'settings'] as const;

interface Props {
  coach: Coach;
  team: Coach[];
  view: (typeof views)[number];
  onView: (view: (typeof views)[number]) => void;
}

export function CoachPage({ coach, team, view, onView }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMe = useMe().id === coach.id;
  const overview = useResource(coachOverview, view === 'overview' ? coach.id : null);
  const { form, soleAdminOf, leave, sheet } = useMembershipForm(coach, team);
  const [entering, setEntering] = useState(false);
  const segments = (
    <Segments
      label={t('coachPage.views.label')}
      options={views.map((value) => ({ value, label: t(`coachPage.views.${value}`) }))}
      value={view}
      onChange={onView}
    />
  );

  if (view === 'settings')
    return (
      <Page
        span="twoColumns"
        belowHeader={segments}
        footer={<Submit form={form} label={t('common.save')} disabled={!form.dirty} />}
      >
        <CoachProfile coach={coach} ofAccount />
        <AccessFields form={form} soleAdminOf={soleAdminOf} />
        {!isMe && <AccountActions coach={coach} onRemoved={() => leave()} />}
        {sheet}
      </Page>
    );

  return (
    <Page
      span="twoColumns"
      belowHeader={segments}
      onRefresh={overview.refresh}
      footer={
        coach.active && (
          <OnlineButton
            icon="sun"
            label={t('coachPage.leave.enter')}
            onPress={() => (isMe ? navigation.navigate('TimeAway') : setEntering(true))}
          />
        )
      }
    >
      <CoachProfile coach={coach} />
      <Overview coach={coach} query={overview} />
      {entering && <LeaveSheet coachId={coach.id} onClose={() => setEntering(false)} />}
    </Page>
  );
}
