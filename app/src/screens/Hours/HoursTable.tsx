import type { CoachHours } from '@inhopp/contract/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Row, Text } from '@/components/common';
import { type Column, Table } from '@/components/common/Table';
import { type Hue, hues, radii, spacing } from '@/theme';
import { asHours, type Totals, totalsOfTeam } from '@/utils/hours';
import { LateChangePill } from './LateChangePill';

export type NamedHours = CoachHours & { name: string };

interface Props {
  coaches: NamedHours[];
  onOpen: (coach: CoachHours) => void;
}

/** So that a single favour does not fill a bar. */
const leastFullBar = 5;

export function HoursTable({ coaches, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const totals = totalsOfTeam(coaches);
  const fullBar = coaches.reduce(
    (most, { steppedIn, gaveAway }) => Math.max(most, steppedIn, gaveAway),
    leastFullBar,
  );

  const figure = (key: keyof Totals): Column<NamedHours> => ({
    key,
    title: t(`hours.${key}`),
    render: (coach) => coach[key],
    sortBy: (coach) => coach[key],
    descendingFirst: true,
    total: totals[key],
  });

  const withBar = (key: keyof Totals, hue: Hue): Column<NamedHours> => ({
    ...figure(key),
    share: 1.5,
    render: (coach) => (
      <Row gap="xs">
        <Text style={styles.count}>{String(coach[key])}</Text>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * coach[key]) / fullBar}%`, backgroundColor: hues[hue].bright },
            ]}
          />
        </View>
      </Row>
    ),
  });

  const columns: Column<NamedHours>[] = [
    {
      key: 'name',
      title: t('hours.coach'),
      share: 2.2,
      render: ({ coachId, name }) => (
        <Row gap="sm">
          <Avatar id={coachId} name={name} />
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </Row>
      ),
      sortBy: ({ name }) => name,
      total: t('hours.total'),
    },
    figure('sessions'),
    {
      ...figure('minutes'),
      share: 1.2,
      render: ({ minutes }) => <Text bold>{asHours(minutes)}</Text>,
      total: asHours(totals.minutes),
    },
    withBar('steppedIn', 'green'),
    withBar('gaveAway', 'orange'),
    { ...figure('cancelled'), share: 1.2, render: ({ cancelled }) => cancelled || '–' },
    {
      key: 'changes',
      title: t('hours.changes'),
      hideTitle: true,
      share: 1.7,
      render: (coach) => <LateChangePill changes={coach} />,
    },
  ];

  return (
    <Table
      label={t('titles.Hours')}
      columns={columns}
      rows={coaches}
      keyOf={({ coachId }) => coachId}
      initialSort="minutes"
      onPressRow={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  count: { minWidth: spacing.lg, flexShrink: 0 },
  track: { flex: 1, marginRight: spacing.md },
  bar: { height: spacing.sm + spacing.xxs, borderRadius: radii.sm },
});
