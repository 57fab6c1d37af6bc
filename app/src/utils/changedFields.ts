import isEqual from 'fast-deep-equal';

/** Sending only these keeps a form from undoing what someone else changed while it was open. */
export function changedFields<Values extends object>(
  before: Partial<Values>,
  after: Values,
): Partial<Values> {
  const names = Object.keys(after) as (keyof Values)[];
  const changed = names.filter((name) => !isEqual(before[name], after[name]));
  return Object.fromEntries(changed.map((name) => [name, after[name]])) as Partial<Values>;
}
