import type { User } from '@inhopp/contract/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipRow, ListCard, ToggleRow } from '@/components/common';
import { ConceptChips } from '@/components/features/directory/ConceptChips';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { Form } from '@/hooks/forms/useForm';
import { useOtherGyms } from './useOtherGyms';

export type Access = Pick<User, 'gymIds' | 'conceptIds' | 'role'>;

interface Props {
  form: Pick<Form<Access>, 'values' | 'set' | 'errors'>;
}

/** Where a coach works, what they teach, and whether they are an admin. */
export function AccessFields({ form: { values, set, errors } }: Props): ReactElement {
  const { t } = useTranslation();
  const { adminGyms } = useDirectory();
  const otherGyms = useOtherGyms(values.gymIds);

  return (
    <>
      <Card>
        <ChipRow
          multiple
          showLabel
          wrap
          label={t('gyms.gyms')}
          options={adminGyms.map(({ id, name }) => ({ value: id, label: name, icon: 'pin' }))}
          value={values.gymIds}
          error={errors.gymIds && t('coaches.chooseGym')}
          onChange={(gymIds) => set({ gymIds })}
        />
        <ConceptChips
          multiple
          showLabel
          wrap
          hint={t('coaches.conceptsHint')}
          value={values.conceptIds}
          onChange={(conceptIds) => set({ conceptIds })}
        />
      </Card>
      <ListCard>
        <ToggleRow
          bold
          icon="admin"
          hue="purple"
          title={t('frame.admin')}
          detail={t('coaches.adminHint')}
          value={values.role === 'admin'}
          disabled={otherGyms.length > 0}
          onChange={(isAdmin) => set({ role: isAdmin ? 'admin' : 'coach' })}
        />
      </ListCard>
    </>
  );
}
