export interface PlanFilter {
  conceptId: string | null;
  text: string;
}

export const noFilter: PlanFilter = { conceptId: null, text: '' };

export const isFiltering = ({ conceptId, text }: PlanFilter): boolean =>
  conceptId !== null || text.trim() !== '';

/** The bank's search, for plans that are on the device. */
export function passesFilter(
  plan: { title: string; conceptId: string | null },
  { conceptId, text }: PlanFilter,
): boolean {
  const title = plan.title.toLowerCase();
  const words = text.normalize().toLowerCase().split(/\s+/);
  return (
    (!conceptId || plan.conceptId === conceptId) && words.every((word) => title.includes(word))
  );
}
