import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/features/frame';
import { CoachPicker } from '@/components/features/planning/CoachPicker';
import { SessionSheet, type SessionSheetProps } from '@/components/features/planning/SessionSheet';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAvailability } from '@/hooks/planning/useAvailability';
import { useSettling } from './useSettling';

export function WhoLedSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const [coachId, setCoachId] = useState<string | null>(null);
  const availability = useAvailability({ id: session.id, edit: { scope: 'one' } });
  const { run, busy } = useSettling(session.id, onClose);

  return (
    <SessionSheet
      tall
      session={session}
      title={t('hours.settle.whoLedIt')}
      icon="user-check"
      hue="blue"
      onClose={onClose}
      footer={
        <OnlineButton
          label={
            coachId ? t('hours.ledIt', { name: personName(coachId) }) : t('manage.chooseCoach')
          }
          disabled={!coachId}
          busy={busy}
          onPress={() => run(coachId)}
        />
      }
    >
      <CoachPicker
        subject={session}
        availability={availability}
        value={coachId}
        onChange={setCoachId}
      />
    </SessionSheet>
  );
}
