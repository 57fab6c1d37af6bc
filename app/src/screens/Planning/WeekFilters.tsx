import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segments } from '@/components/common';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { layout } from '@/theme';
import { countMatching, type WeekFilter } from '@/utils/planningWeek';

interface Props {
  sessions: Session[];
  value: WeekFilter;
  onChange: (filter: WeekFilter) => void;
}

const filters = [
  { value: 'all', hue: 'blue', name: 'common.all' },
  { value: 'unstaffed', hue: 'red', name: 'session.status.unstaffed' },
  { value: 'swap_requested', hue: 'orange', name: 'planning.swaps' },
] as const;

export function WeekFilters({ sessions, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const options = filters.map(({ name, ...filter }) => ({
    ...filter,
    label: t(name),
    count: countMatching(sessions, filter.value),
  }));

  return (
    <Segments
      {...choice}
      label={t('planning.show')}
      options={options}
      style={wide && styles.inHeaderRow}
    />
  );
}

const styles = StyleSheet.create({
  inHeaderRow: { flexGrow: 1, maxWidth: layout.board.filters },
});
