import type { StaffRow } from '@inhopp/contract/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Caption, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { spacing } from '@/theme';
import { dotted } from '@/utils/dotted';

interface Props {
  row: StaffRow;
  /** Where it stands in the list. */
  place: string;
}

const statusHues = {
  new: 'green',
  joins: 'blue',
  there: 'grey',
  duplicate: 'purple',
  deactivated: 'yellow',
  problem: 'red',
} as const;

export function ListedCoach({ row, place }: Props): ReactElement {
  const { t } = useTranslation();
  const { gym, concept, adminGyms } = useDirectory();
  const narrow = useNarrowLayout();
  const { name, email, phone, status } = row;
  const isLeftOut = status === 'problem';
  const gyms = adminGyms.length > 1 && row.gymIds.map((id) => gym(id).name).join(', ');

  return (
    <Row align="start" style={styles.row}>
      {!narrow &&
        (isLeftOut ? (
          <IconCircle icon="error" hue="red" />
        ) : (
          <Avatar id={email} name={name} size="md" />
        ))}
      <Stack gap="xxs" grow>
        <Row gap="sm" align="start">
          <Row gap="xs" wrap grow>
            {!!name && <Text variant="strong">{name}</Text>}
            <Pill hue={statusHues[status]} label={t(`invites.status.${status}`)} />
          </Row>
          <Caption style={styles.place} align="right">
            {place}
          </Caption>
        </Row>
        <Caption>{email}</Caption>
        <Caption>{dotted(phone, gyms)}</Caption>
        {row.conceptIds.length > 0 && (
          <Row gap="xs" wrap>
            {row.conceptIds.map(concept).map((each) => (
              <Pill key={each.id} hue={each.color} icon={each.icon} label={each.name} />
            ))}
          </Row>
        )}
        {row.problems.map(({ code, value }) => (
          <Text key={code + value} tone={isLeftOut ? 'red' : 'yellow'}>
            {t(`invites.problems.${code}`, { value })}
          </Text>
        ))}
        {row.hasNamesake && <Text tone="yellow">{t('invites.review.namesake')}</Text>}
        {status === 'deactivated' && <Text tone="yellow">{t('invites.review.reactivate')}</Text>}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.list },
  place: { maxWidth: '40%' },
});
