import type { Session } from '@inhopp/contract/sessions';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useMe } from '@/store/signIn';

/** What follows for others when a session loses its coach, and perhaps gets a new one. */
export function useWhoIsTold(session: Session, newCoachId: string | null = null): string {
  const { t } = useTranslation();
  const me = useMe();
  const { personName } = useDirectory();
  const told = [...new Set([newCoachId, session.coachId])].filter((id) => id && id !== me.id);
  const [name, other] = told.map(personName);

  return [
    name && (other ? t('manage.bothTold', { name, other }) : t('manage.told', { name })),
    session.swap && t('manage.swapEnds'),
  ]
    .filter(Boolean)
    .join(' ');
}
