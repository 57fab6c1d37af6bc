import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segments } from '@/components/common';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { layout } from '@/theme';
import type { WeekFilter } from '@/utils/planningWeek';

/** Each filter's count is a prop of its own, which lets `memo` compare them. */
interface Props extends Record<WeekFilter, number> {
  value: WeekFilter;
  onChange: (filter: WeekFilter) => void;
}

const filters = [
  { value: 'all', hue: 'blue', name: 'common.all' },
  { value: 'unstaffed', hue: 'red', name: 'session.status.unstaffed' },
  { value: 'swap_requested', hue: 'orange', name: 'planning.swaps' },
] as const;

export const WeekFilters = memo(function WeekFilters({
  value,
  onChange,
  ...counts
}: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const options = filters.map(({ name, ...filter }) => ({
    ...filter,
    label: t(name),
    count: counts[filter.value],
  }));

  return (
    <Segments
      value={value}
      onChange={onChange}
      label={t('planning.show')}
      options={options}
      style={wide && styles.inHeaderRow}
    />
  );
});

const styles = StyleSheet.create({
  inHeaderRow: { flexGrow: 1, maxWidth: layout.board.filters },
});
