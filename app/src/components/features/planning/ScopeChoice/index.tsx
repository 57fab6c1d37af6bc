import type { Scope, Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/common';

interface Props {
  session: Session;
  value: Scope;
  onChange: (scope: Scope) => void;
}

const scopes = ['one', 'following'] as const;

/** Shown for a session of a series only. */
export function ScopeChoice({ session, ...choice }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!session.seriesId) return null;
  const options = scopes.map((value) => ({ value, label: t(`sessionForm.scope.${value}`) }));
  return <Segments {...choice} label={t('sessionForm.scope.label')} options={options} />;
}
