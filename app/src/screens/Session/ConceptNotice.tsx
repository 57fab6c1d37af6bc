import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNow } from '@/hooks/time/useNow';
import { useMe } from '@/store/signIn';
import { lacksOnlyConcept } from '@/utils/sessionRules';

/** Says why a session that seeks a coach has no Take, and how to get the concept. */
export function ConceptNotice({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const now = useNow();
  const concept = useDirectory().concept(session.conceptId).name;

  if (!lacksOnlyConcept(session, me, now)) return null;
  if (me.role === 'coach')
    return <Notice kind="neutral" text={t('session.lacksConcept', { concept })} />;
  return (
    <Notice
      kind="neutral"
      text={t('session.adminLacksConcept', { concept })}
      action={{
        label: t('setup.steps.ownConcepts.text'),
        onPress: () => navigate('Coach', { id: me.id, view: 'settings' }),
      }}
    />
  );
}
