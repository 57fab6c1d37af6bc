import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '@/components/common';
import type { Form } from '@/hooks/forms/useForm';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { Submit } from './Submit';

interface Props<Values> extends ComponentProps<typeof Sheet> {
  form: Form<Values>;
  submitLabel: string;
}

/** A sheet round a form. It asks before closing on unsaved changes. */
export function FormSheet<Values>({
  form,
  submitLabel,
  onClose,
  ...sheet
}: Props<Values>): ReactElement {
  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return <Sheet {...sheet} onClose={close} footer={<Submit form={form} label={submitLabel} />} />;
}
