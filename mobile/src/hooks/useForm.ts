import { ApiError } from '@intercity/api-client';
import { attempt, Refusal } from '@intercity/domain/refusal';
import {
  type FieldErrors,
  type FieldValues,
  type Resolver,
  useForm as useHookForm,
} from 'react-hook-form';
import { problemText } from '../i18n/problems';

/** For any field, the domain's reader: it returns the clean value or throws a `Refusal`. */
type Readers<Typed> = {
  [Name in keyof Typed]?: (value: Typed[Name], all: Typed) => unknown;
};

export type Clean<Typed, Given> = {
  [Name in keyof Typed]: Given extends Record<Name, (...input: never) => infer Value>
    ? Value
    : Typed[Name];
};

/** The props that every input in the kit takes. */
export interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface Form<Typed, Values = unknown> {
  values: Typed;
  isDirty: boolean;
  bind<Name extends keyof Typed & string>(name: Name): Binding<Typed[Name]>;
  /** Shows the errors of these fields, and tells whether there were none. */
  check(names: (keyof Typed & string)[]): Promise<boolean>;
  /** Calls `save` if every field is right. A server's refusal goes beside its field, or is thrown. */
  submit(save: (values: Values) => unknown): Promise<void>;
}

function resolverFor(readers: Readers<FieldValues>): Resolver {
  return (typed) => {
    const values = { ...typed };
    const errors: FieldErrors = {};
    for (const [name, read] of Object.entries(readers)) {
      const value = attempt(() => read?.(typed[name], typed));
      if (value instanceof Refusal)
        errors[name] = { type: value.code, message: problemText(value) };
      else values[name] = value;
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}

export function useForm<Typed extends object, Given extends Readers<Typed>>(
  initial: Typed,
  readers: Given & Readers<Typed>,
): Form<Typed, Clean<Typed, Given>> {
  const form = useHookForm<FieldValues>({
    defaultValues: initial,
    resolver: resolverFor(readers as Readers<FieldValues>),
  });
  const { errors, isDirty } = form.formState;
  const values = form.watch() as Typed;

  const showBesideFields = (error: unknown): void => {
    const fields = Object.entries((error instanceof ApiError && error.body.fields) || {});
    const ours = fields.filter(([name]) => name in values);
    for (const [name, problem] of ours) form.setError(name, { message: problemText(problem) });
    if (ours.length === 0) throw error;
  };

  return {
    values,
    isDirty,
    bind: (name) => ({
      value: values[name],
      onChange: (value) =>
        form.setValue<string>(name, value, { shouldDirty: true, shouldValidate: name in errors }),
      error: errors[name as string]?.message as string | undefined,
    }),
    check: (names) => form.trigger(names),
    submit: (save) =>
      form
        .handleSubmit(async (clean) => void (await save(clean as Clean<Typed, Given>)))()
        .catch(showBesideFields),
  };
}
