import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, TextLink } from '@/components/common';
import { FilterPill } from '@/components/common/FilterPill';
import { spacing } from '@/theme';
import { sortedByName } from '@/utils/lists';
import { type Criteria, criteriaFields, hasCriteria } from '@/utils/planningWeek';
import { useCriterionName } from './useCriterionName';

interface Props {
  /** The whole week, which gives the choices. */
  sessions: Session[];
  value: Criteria;
  onChange: (criteria: Criteria) => void;
  onClear: () => void;
}

const icons = { coachId: 'user', conceptId: 'star', room: 'door' } as const;

/** Narrows the week to a coach, a concept or a room. */
export function CriteriaPills({ sessions, value, onChange, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useCriterionName();

  function optionsFor(field: keyof Criteria): { value: string; label: string }[] {
    const inUse = new Set([value[field], ...sessions.map((session) => session[field])]);
    const named = [...inUse].flatMap((id) => (id ? { id, name: nameOf(field, id) } : []));
    return sortedByName(named).map(({ id, name }) => ({ value: id, label: name }));
  }

  return (
    <Row role="group" aria-label={t('planning.filter')} gap="none" wrap style={styles.pills}>
      {criteriaFields.map((field) => (
        <FilterPill
          key={field}
          brief
          icon={icons[field]}
          hue="teal"
          label={t(`planning.criteria.${field}`)}
          allLabel={t(`planning.any.${field}`)}
          options={optionsFor(field)}
          value={value[field]}
          onChange={(chosen) => onChange({ ...value, [field]: chosen })}
        />
      ))}
      {hasCriteria(value) && <TextLink label={t('common.clear')} onPress={onClear} />}
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { columnGap: spacing.sm } });
