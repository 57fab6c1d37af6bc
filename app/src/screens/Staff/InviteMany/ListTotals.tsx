import type { StaffRow } from '@inhopp/contract/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Fact, IconCircle, Row, Stack, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { countRows } from '@/hooks/staff/useStaffList';
import { dotted } from '@/utils/dotted';

const counted = [
  { status: 'joins', icon: 'user-check', hue: 'blue' },
  { status: 'there', icon: 'check', hue: 'grey' },
  { status: 'duplicate', icon: 'copy', hue: 'purple' },
  { status: 'deactivated', icon: 'forbid', hue: 'yellow' },
  { status: 'problem', icon: 'error', hue: 'red' },
] as const;

export function ListTotals({ rows }: { rows: StaffRow[] }): ReactElement {
  const { t } = useTranslation();
  const newcomers = rows.filter(({ status }) => status === 'new');
  const byGym = useDirectory().adminGyms.map(({ id, name }) => {
    const { length } = newcomers.filter(({ gymIds }) => gymIds.includes(id));
    return length > 0 && t('invites.totals.atGym', { number: length, gym: name });
  });

  return (
    <Card animated>
      <Row>
        <IconCircle size="lg" icon="team" hue="teal" />
        <Stack gap="none" grow>
          <Text variant="title">{t('invites.totals.new', { count: newcomers.length })}</Text>
          <Caption>{dotted(...byGym)}</Caption>
        </Stack>
      </Row>
      {counted.map(({ status, ...look }) => {
        const count = countRows(rows, status);
        const text = t(`invites.totals.${status}`, { count });
        return count > 0 && <Fact key={status} {...look} size="sm" text={text} />;
      })}
    </Card>
  );
}
