import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import type { Form } from '@/hooks/useForm';
import { OnlineButton } from '../OnlineButton';

interface Props {
  form: Pick<Form<unknown>, 'error' | 'busy' | 'submit'>;
  label: string;
  disabled?: boolean;
}

/** A form's main button, under any failure that belongs to no field. */
export function Submit({ form, ...button }: Props): ReactElement {
  return (
    <>
      {!!form.error && <Notice kind="error" text={form.error} />}
      <OnlineButton {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
