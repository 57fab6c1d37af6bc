import { limits } from '@inhopp/contract/limits';
import { useState } from 'react';
import type { RequestError } from '@/api/requestError';
import { useAction } from '@/hooks/forms/useAction';
import { explainIssues } from '@/store/failures';

interface CodeForm {
  /** Props for a `CodeField`. */
  field: {
    value: string;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
    error: string | undefined;
  };
  submit: () => void;
  busy: boolean;
  failure: RequestError | undefined;
}

const completeCode = new RegExp(`^\\s*(\\d\\s*){${limits.signInCodeDigits}}$`);

/** A code that is sent as soon as its last digit is typed, pasted or filled in by the system. */
export function useCodeForm(send: (code: string) => Promise<unknown>): CodeForm {
  const [value, setValue] = useState('');
  const { run, clear, busy, failure, error } = useAction(send, {
    inline: true,
    worksOffline: true,
  });
  const submit = (): void => void run(value);

  function onChangeText(text: string): void {
    setValue(text);
    clear();
    if (completeCode.test(text)) void run(text);
  }

  const issue = explainIssues(failure?.issues ?? []).code;
  return {
    field: { value, onChangeText, onSubmitEditing: submit, error: issue ?? error },
    submit,
    busy,
    failure,
  };
}
