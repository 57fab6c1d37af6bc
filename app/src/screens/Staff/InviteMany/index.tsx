import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Notice, Stack } from '@/components/common';
import { GymPicker } from '@/components/features/directory/GymPicker';
import { OnlineButton, Page } from '@/components/features/frame';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import { useStaffList } from '@/hooks/staff/useStaffList';
import type { RouteProps } from '@/navigation/types';
import { useMe } from '@/store/signIn';
import { InviteLanguage } from '../InviteLanguage';
import { Invited } from './Invited';
import { ListSource } from './ListSource';
import { StaffReview } from './StaffReview';

export function InviteManyScreen({ route, navigation }: RouteProps<'InviteMany'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const gymId = useAdminGym(route.params?.gymId) ?? '';
  const [language, setLanguage] = useState(me.language);
  const [pasted, setPasted] = useState('');
  const flow = useStaffList(gymId, language);
  const hasRows = pasted.trim() !== '';
  useLeaveGuard((hasRows || !!flow.review) && !flow.saved);

  if (flow.saved) return <Invited saved={flow.saved} />;
  if (flow.review) return <StaffReview {...flow.review} flow={flow} />;
  return (
    <Page
      footer={
        <Stack gap="sm">
          <Notice kind="error" text={flow.error} />
          <OnlineButton
            label={t(hasRows ? 'invites.source.review' : 'invites.source.choose')}
            busy={flow.busy}
            onPress={hasRows ? () => flow.open(pasted) : flow.pickFile}
          />
        </Stack>
      }
    >
      <ListSource pasted={pasted} onPaste={setPasted} onPickFile={flow.pickFile} />
      <Card>
        {me.adminGymIds.length > 1 && (
          <Stack gap="xs">
            <GymPicker
              admin
              asField
              value={gymId}
              onChange={(id) => navigation.setParams({ gymId: id })}
            />
            <Caption>{t('invites.source.gymHint')}</Caption>
          </Stack>
        )}
        <InviteLanguage value={language} onChange={setLanguage} />
      </Card>
    </Page>
  );
}
