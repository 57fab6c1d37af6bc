import type { Concept } from '@inhopp/contract/directory';
import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Pill, Row, Text } from '@/components/common';
import { Table, type Column } from '@/components/common/Table';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useTextWidth } from '@/hooks/layout/useWideLayout';
import { useToday } from '@/hooks/time/useNow';
import { canResend, statusOf } from '@/store/coaches';
import { useMe } from '@/store/signIn';
import { layout, spacing } from '@/theme';
import { namesOf, sortedByName } from '@/utils/lists';
import { awaySoon, CoachMarks } from './CoachMarks';
import { ReachCell } from './Reach';
import { ResendLink } from './ResendLink';

interface Props {
  coaches: Coach[];
  onOpen: (coach: Coach) => void;
  onResend: (coach: Coach) => void;
}

const nothing = '–';
const mostConcepts = 3;
const worstReachFirst = ['none', 'email', 'push'];
const statusOrder = ['away', 'invited', 'active', 'deactivated'];

function ConceptPills({ concepts }: { concepts: Concept[] }): ReactElement {
  const shown = concepts.length > mostConcepts ? concepts.slice(0, mostConcepts - 1) : concepts;

  return (
    <Row gap="xs" wrap style={styles.pills}>
      {shown.map(({ id, name, color }) => (
        <Pill key={id} oneLine hue={color} label={name} />
      ))}
      {shown !== concepts && <Pill label={`+${concepts.length - shown.length}`} />}
    </Row>
  );
}

export function CoachTable({ coaches, onOpen, onResend }: Props): ReactElement {
  const { t } = useTranslation();
  const { adminGyms, concepts } = useDirectory();
  const me = useMe();
  const today = useToday();
  const roomy = useTextWidth() >= layout.table.allColumnsFrom;
  const gymsOf = ({ gymIds }: Coach): string =>
    namesOf(adminGyms.filter(({ id }) => gymIds.includes(id)));
  const conceptsOf = ({ conceptIds }: Coach): Concept[] =>
    concepts.filter(({ id }) => conceptIds.includes(id));

  const columns: Column<Coach>[] = [
    {
      key: 'name',
      title: t('coachPage.columns.name'),
      share: 16,
      // Those who have left stand last.
      sortBy: ({ name, active }) => (active ? name : null),
      render: ({ id, name, active }) => (
        <Row gap="sm">
          <Avatar id={id} name={name} />
          <Text variant="strong" tone={active ? 'default' : 'muted'} numberOfLines={2} grow>
            {name}
          </Text>
        </Row>
      ),
    },
    {
      key: 'gyms',
      title: t('coachPage.columns.gyms'),
      share: 14,
      sortBy: (coach) => gymsOf(coach) || null,
      render: (coach) => gymsOf(coach) || nothing,
    },
    {
      key: 'concepts',
      title: t('coachPage.columns.concepts'),
      share: roomy ? 17 : 15,
      sortBy: (coach) => namesOf(conceptsOf(coach)) || null,
      render: (coach) =>
        conceptsOf(coach).length > 0 ? <ConceptPills concepts={conceptsOf(coach)} /> : nothing,
    },
    {
      key: 'phone',
      title: t('coachPage.columns.phone'),
      share: roomy ? 11 : 13,
      sortBy: ({ phone }) => phone,
      render: ({ phone }) => phone ?? nothing,
    },
    {
      key: 'coming',
      title: t('coachPage.columns.coming'),
      share: roomy ? 10 : 9,
      descendingFirst: true,
      sortBy: ({ comingSessions }) => comingSessions,
      render: ({ active, comingSessions: count }) =>
        active ? t('coachPage.sessions', { count }) : nothing,
    },
    {
      key: 'reach',
      title: t('coachPage.columns.reach'),
      share: 11,
      sortBy: (coach) =>
        statusOf(coach) === 'active' ? worstReachFirst.indexOf(coach.reach) : null,
      render(coach) {
        if (!canResend(me, coach)) return coach.active ? <ReachCell coach={coach} /> : nothing;
        return (
          <Row>
            <ResendLink coach={coach} onPress={() => onResend(coach)} />
          </Row>
        );
      },
    },
    {
      key: 'status',
      title: t('coachPage.columns.status'),
      share: 16,
      sortBy: (coach) => statusOrder.indexOf(awaySoon(coach, today) ? 'away' : statusOf(coach)),
      render: (coach) => (
        <Row gap="xs" wrap style={styles.pills}>
          {coach.active ? (
            <CoachMarks coach={coach} />
          ) : (
            <Pill label={t('coaches.status.deactivated')} />
          )}
        </Row>
      ),
    },
  ];
  const showsGyms = roomy && adminGyms.length > 1;

  return (
    <Table
      label={t('titles.Coaches')}
      columns={columns.filter(({ key }) => key !== 'gyms' || showsGyms)}
      rows={sortedByName(coaches)}
      keyOf={({ id }) => id}
      initialSort="name"
      onPressRow={onOpen}
    />
  );
}

const styles = StyleSheet.create({ pills: { paddingVertical: spacing.xs } });
