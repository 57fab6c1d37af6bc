import { fieldIssues } from '@inhopp/contract/fieldIssues';
import type { FieldIssue } from '@inhopp/contract/problems';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { ZodType } from 'zod';
import { explainIssues } from '@/store/failures';
import type { FailureCode, RequestError } from '@/api/requestError';
import { useAction } from './useAction';

type FieldName<Values> = keyof Values & string;
type TextFieldName<Values> = {
  [Name in FieldName<Values>]: string extends Values[Name] ? Name : never;
}[FieldName<Values>];

interface FormOptions<Values, Checked> {
  /** From the contract, so that the form and the server agree. */
  schema: ZodType<Checked>;
  initial: Values;
  onSubmit: (checked: Checked, idempotencyKey: string) => Promise<unknown>;
  /** The field that a refusal stands beside, such as `{ end_before_start: 'endTime' }`. */
  fieldOf?: Partial<Record<FailureCode, FieldName<NoInfer<Values>>>>;
  worksOffline?: boolean;
}

interface Choice<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  set: (changes: Partial<Values>) => void;
  /** Props for a text field. */
  field: (name: TextFieldName<Values>) => {
    value: string;
    onChangeText: (text: string) => void;
    error: string | undefined;
  };
  /** Props for a field whose value is picked, such as a day or a gym. */
  choice: <Name extends FieldName<Values>>(name: Name) => Choice<Values[Name]>;
  /** By dotted path, such as `blocks.2.title`. */
  errors: Partial<Record<string, string>>;
  /** A failure that belongs to no field. */
  error: string | undefined;
  failure: RequestError | undefined;
  dirty: boolean;
  busy: boolean;
  submit: () => Promise<boolean>;
  /** Starts again from these values, which count as saved. */
  reset: (values: Values) => void;
}

const fieldOfIssue = ({ path }: FieldIssue): string => path.replace(/\..*/, '');

export function useForm<Values extends object, Checked>({
  schema,
  initial,
  onSubmit,
  fieldOf,
  worksOffline,
}: FormOptions<Values, Checked>): Form<Values> & { check: () => Checked | undefined } {
  const [saved, setSaved] = useState(initial);
  const [values, setValues] = useState(initial);
  const [issues, setIssues] = useState<FieldIssue[]>([]);
  const { run, clear, busy, failure, error } = useAction(onSubmit, { inline: true, worksOffline });

  const errors = explainIssues([...issues, ...(failure?.issues ?? [])]);
  const refusedField = failure && fieldOf?.[failure.code];
  if (refusedField) errors[refusedField] = error;
  const shownByField =
    refusedField || failure?.issues.some((issue) => fieldOfIssue(issue) in values);

  function set(changes: Partial<Values>): void {
    setValues((held) => ({ ...held, ...changes }));
    setIssues((held) => held.filter((issue) => !(fieldOfIssue(issue) in changes)));
    clear();
  }

  function check(): Checked | undefined {
    const checked = schema.safeParse(values);
    setIssues(checked.success ? [] : fieldIssues(checked.error));
    return checked.data;
  }

  async function submit(): Promise<boolean> {
    const checked = check();
    const done = checked !== undefined && (await run(checked));
    // Does not undo a reset made by `onSubmit`.
    if (done) setSaved((held) => (held === saved ? values : held));
    return done;
  }

  return {
    values,
    set,
    field: (name) => ({
      value: (values[name] ?? '') as string,
      onChangeText: (text) => set({ [name]: text } as Partial<Values>),
      error: errors[name],
    }),
    choice: (name) => ({
      value: values[name],
      onChange: (value: unknown) => set({ [name]: value } as Partial<Values>),
      error: errors[name],
    }),
    errors,
    error: shownByField ? undefined : (error ?? errors['']),
    failure,
    dirty: !isEqual(values, saved),
    busy,
    check,
    submit,
    reset(next) {
      setSaved({ ...next });
      setValues(next);
      setIssues([]);
      clear();
    },
  };
}
