import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/common';
import type { Form } from '@/hooks/forms/useForm';
import { OnlineButton } from './OnlineButton';

interface Props {
  form: Pick<Form<unknown>, 'error' | 'errors' | 'busy' | 'submit'>;
  label: string;
  disabled?: boolean;
}

/** A form's main button, under any failure that belongs to no field. */
export function Submit({ form, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  // The field may be scrolled out of sight.
  const hasFieldError = Object.values(form.errors).some(Boolean);

  return (
    <>
      <Notice kind="error" text={form.error} />
      {hasFieldError && (
        <Text variant="small" tone="red" align="center">
          {t('fields.checkMarked')}
        </Text>
      )}
      <OnlineButton {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
