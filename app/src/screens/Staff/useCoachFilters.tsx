import type { Coach } from '@inhopp/contract/staff';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/common';
import { FilterPill } from '@/components/common/FilterPill';
import { useDirectory, type Names } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';

interface CoachFilters {
  searchField: ReactElement;
  pills: ReactElement;
  matches: (coach: Coach) => boolean;
}

function isFound(coach: Coach, search: string, names: Names): boolean {
  const memberships = [...coach.gymIds.map(names.gym), ...coach.conceptIds.map(names.concept)];
  const text = [coach.name, coach.email, coach.phone, ...memberships.map(({ name }) => name)]
    .join(' ')
    .toLowerCase();
  return search
    .toLowerCase()
    .split(' ')
    .every((word) => text.includes(word));
}

export function useCoachFilters(): CoachFilters {
  const { t } = useTranslation();
  const names = useDirectory();
  const narrow = useNarrowLayout();
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);
  const [chosenGymId, setGymId] = useState<string | null>(null);
  const [chosenConceptId, setConceptId] = useState<string | null>(null);
  // A choice that is gone must not go on filtering unseen.
  const gymId = names.adminGyms.find(({ id }) => id === chosenGymId)?.id;
  const conceptId = names.concepts.find(({ id }) => id === chosenConceptId)?.id;

  return {
    matches: (coach) =>
      (!gymId || coach.gymIds.includes(gymId)) &&
      (!conceptId || coach.conceptIds.includes(conceptId)) &&
      isFound(coach, sought, names),
    searchField: (
      <SearchField
        label={t('coaches.search')}
        placeholder={t('common.search')}
        value={search}
        onChangeText={setSearch}
      />
    ),
    pills: (
      <>
        {names.adminGyms.length > 1 && (
          <FilterPill
            brief={narrow}
            label={t('gyms.gym')}
            allLabel={t('coachPage.allGyms')}
            icon="gym"
            hue="teal"
            options={names.adminGyms.map(({ id, name }) => ({ value: id, label: name }))}
            value={gymId}
            onChange={setGymId}
          />
        )}
        <FilterPill
          brief={narrow}
          label={t('coachPage.concept')}
          allLabel={t('coachPage.allConcepts')}
          icon="star"
          hue="orange"
          options={names.concepts.map(({ id, name }) => ({ value: id, label: name }))}
          value={conceptId}
          onChange={setConceptId}
        />
      </>
    ),
  };
}
