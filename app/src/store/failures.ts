import type { FieldIssue } from '@inhopp/contract/problems';
import { t } from '@/i18n';
import { asRequestError } from '@/api/requestError';

export { isRefusal } from '@/api/requestError';

const waitOf = (seconds: number): string =>
  seconds > 90
    ? t('common.minutes', { count: Math.ceil(seconds / 60) })
    : t('dates.seconds', { seconds });

/** Any failure as a sentence in the user's language. */
export function explain(error: unknown): string {
  const { code, details } = asRequestError(error);
  if (code === 'offline') return t('common.needsConnection');
  if (code === 'timed_out') return t('frame.timedOut');
  if (code === 'no_answer') return t('frame.noAnswer');
  if (code === 'not_saved') return t('frame.notSaved');
  return t(`refusals.${code}`, {
    context: details.quota as string | undefined,
    replace: {
      ...details,
      wait: waitOf(Number(details.seconds)),
    },
    // A newer server may know refusals that this app does not.
    defaultValue: t('refusals.server_error'),
  });
}

function explainIssue({ path, code, origin, minimum, maximum }: FieldIssue): string {
  switch (code) {
    case 'too_small':
      if (origin === 'string')
        return minimum === 1 ? t('fields.required') : t('fields.tooShort', { limit: minimum });
      return t(origin === 'array' ? 'fields.tooFew' : 'fields.tooSmall', { limit: minimum });
    case 'too_big':
      if (origin === 'string') return t('fields.tooLong', { limit: maximum });
      return t(origin === 'array' ? 'fields.tooMany' : 'fields.tooBig', { limit: maximum });
    default:
      if (code === 'invalid_value' || path.endsWith('Id')) return t('fields.choose');
      if (code === 'invalid_type') return t('fields.required');
      if (path.endsWith('phone')) return t('fields.phone');
      return path.endsWith('email') ? t('fields.email') : t('fields.invalid');
  }
}

/** The first thing wrong with each field, by its dotted path. */
export function explainIssues(issues: readonly FieldIssue[]): Partial<Record<string, string>> {
  const texts: Partial<Record<string, string>> = {};
  for (const issue of issues) texts[issue.path] ??= explainIssue(issue);
  return texts;
}
