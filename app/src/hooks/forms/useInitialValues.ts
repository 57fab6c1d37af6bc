import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { Form } from './useForm';

/**
 * Keeps a form in step with its record, which may first come from an old cache, until the user
 * changes something. Returns the values that the user's changes started from.
 */
export function useInitialValues<Values>(form: Form<Values>, stored: Values): Values {
  const [start, setStart] = useState(stored);
  if (!form.dirty && !isEqual(start, stored)) {
    setStart(stored);
    form.reset(stored);
  }
  return start;
}
