import type { Membership } from '@inhopp/contract/staff';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipRow, ListCard, ToggleRow } from '@/components/common';
import { ConceptChips } from '@/components/features/directory/ConceptChips';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { Form } from '@/hooks/forms/useForm';

interface Props {
  form: Pick<Form<Membership>, 'values' | 'set' | 'errors'>;
  /** The gyms that have no other admin who has signed in. */
  soleAdminOf?: string[];
}

/** Where a coach works, what they teach, and which of those gyms they run. */
export function AccessFields({
  form: { values, set, errors },
  soleAdminOf = [],
}: Props): ReactElement {
  const { t } = useTranslation();
  const { adminGyms } = useDirectory();
  const { gymIds, adminGymIds, conceptIds } = values;
  const chosenGyms = adminGyms.filter(({ id }) => gymIds.includes(id));
  const mustStay = (id: string): boolean => soleAdminOf.includes(id) && adminGymIds.includes(id);

  return (
    <>
      <Card>
        <ChipRow
          multiple
          showLabel
          wrap
          label={t('gyms.gyms')}
          options={adminGyms.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: 'pin',
            disabled: mustStay(id),
          }))}
          value={gymIds}
          error={errors.gymIds && t('coaches.chooseGym')}
          onChange={(ids) =>
            set({ gymIds: ids, adminGymIds: adminGymIds.filter((id) => ids.includes(id)) })
          }
        />
        <ConceptChips
          multiple
          showLabel
          wrap
          hint={t('coaches.conceptsHint')}
          value={conceptIds}
          onChange={(ids) => set({ conceptIds: ids })}
        />
      </Card>
      {chosenGyms.length > 0 && (
        <ListCard>
          {chosenGyms.map(({ id, name: gym }) => (
            <ToggleRow
              key={id}
              bold
              icon="admin"
              hue="purple"
              title={t('coaches.adminAt', { gym })}
              detail={t(mustStay(id) ? 'coaches.soleAdmin' : 'coaches.adminHint')}
              value={adminGymIds.includes(id)}
              disabled={mustStay(id)}
              onChange={() => set({ adminGymIds: xor(adminGymIds, [id]) })}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
