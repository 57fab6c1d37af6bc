import type { NameMatch, StaffListPreview } from '@inhopp/contract/invites';
import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '@/components/common';
import { MatchRow } from '@/components/features/review/MatchRow';
import { Paged } from '@/components/features/review/Paged';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { StaffListFlow } from '@/hooks/staff/useStaffList';

interface Props extends Pick<StaffListPreview, 'unmatched'> {
  flow: StaffListFlow;
}

const create = 'create';

/** The gyms and concepts in the list that are not ours, each with what it should stand for. */
export function UnknownNames({ unmatched, flow }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { adminGyms, concepts } = useDirectory();
  if (unmatched.length === 0) return null;

  function optionsFor({ kind, name }: NameMatch): { value: string | null; label: string }[] {
    const canCreate = kind === 'concept' && name.length <= limits.conceptName;
    return [
      { value: null, label: t('invites.names.leaveOut') },
      ...(canCreate ? [{ value: create, label: t('invites.names.create') }] : []),
      ...(kind === 'gym' ? adminGyms : concepts).map((own) => ({ value: own.id, label: own.name })),
    ];
  }

  return (
    <>
      <SectionTitle title={t('invites.names.title')} />
      <Paged items={unmatched}>
        {({ rows, ...match }) => (
          <MatchRow
            name={match.name}
            detail={t(`invites.names.${match.kind}`, { count: rows })}
            options={optionsFor(match)}
            value={match.id}
            onChange={(id) =>
              id === create ? flow.addConcept(match.name) : flow.match({ ...match, id })
            }
          />
        )}
      </Paged>
    </>
  );
}
