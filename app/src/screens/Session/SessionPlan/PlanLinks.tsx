import type { AttachedPlan } from '@inhopp/contract/planContent';
import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, TextLink } from '@/components/common';
import { useTimeToLead } from '@/hooks/lead/useTimeToLead';
import { useMe } from '@/store/signIn';
import { spacing } from '@/theme';

interface Props {
  session: Session;
  plan: AttachedPlan;
  /** An edit would reach the session, which it does not once that has started. */
  editable: boolean;
}

/** Leads to a rehearsal, and to my own plan's editor or to a colleague's plan in the bank. */
export function PlanLinks({
  session,
  plan: { id, ownerId, shared },
  editable,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mine = useMe().id === ownerId;
  const timeToLead = useTimeToLead(session);

  return (
    <Row wrap justify="center" gap="none" style={styles.links}>
      {!timeToLead && (
        <TextLink
          icon="play"
          label={t('lead.rehearse')}
          onPress={() => navigation.navigate('Lead', { id: session.id })}
        />
      )}
      {!!id && (mine ? editable : shared) && (
        <TextLink
          icon={mine ? 'edit' : 'bank'}
          label={t(mine ? 'session.editPlan' : 'session.openInBank')}
          onPress={() => navigation.navigate(mine ? 'PlanEditor' : 'BankPlan', { id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.lg },
});
