import { useDirectory } from '@/hooks/common/useDirectory';
import type { Criteria } from '@/utils/planningWeek';

export function useCriterionName(): (field: keyof Criteria, value: string) => string {
  const { personName, concept } = useDirectory();
  return (field, value) => {
    if (field === 'room') return value;
    return field === 'coachId' ? personName(value) : concept(value).name;
  };
}
