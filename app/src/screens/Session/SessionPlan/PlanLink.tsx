import type { AttachedPlan } from '@inhopp/contract/planContent';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '@/components/common';
import { useMe } from '@/store/signIn';

interface Props {
  plan: AttachedPlan;
  /** An edit would reach the session, which it does not once that has started. */
  editable: boolean;
}

/** Leads to my own plan's editor, or to a colleague's shared plan, where it can be copied. */
export function PlanLink({ plan: { id, ownerId, shared }, editable }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mine = useMe().id === ownerId;
  if (!id || !(mine ? editable : shared)) return null;

  return (
    <TextLink
      icon={mine ? 'edit' : 'bank'}
      label={t(mine ? 'session.editPlan' : 'session.openInBank')}
      onPress={() => navigation.navigate(mine ? 'PlanEditor' : 'BankPlan', { id })}
    />
  );
}
