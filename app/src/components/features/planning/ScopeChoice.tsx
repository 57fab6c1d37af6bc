import type { Scope, Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/common';
import { useNow } from '@/hooks/time/useNow';
import { hasStarted } from '@/utils/sessionRules';

interface Props {
  session: Session;
  value: Scope;
  onChange: (scope: Scope) => void;
}

/** Shown for a session of a series only. */
export function ScopeChoice({ session, ...choice }: Props): ReactElement | null {
  const { t } = useTranslation();
  // A series is changed from its first session that has not started.
  const following = hasStarted(session, useNow()) ? 'coming' : 'following';
  if (!session.seriesId) return null;
  const options = [
    { value: 'one', label: t('sessionForm.scope.one') },
    { value: 'following', label: t(`sessionForm.scope.${following}`) },
  ] as const;
  return <Segments {...choice} label={t('sessionForm.scope.label')} options={options} />;
}
