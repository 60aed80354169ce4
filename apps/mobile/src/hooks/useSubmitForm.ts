import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { isFinal } from '@/services/api/errors';
import type { Outcome } from '@/utils/announce';
import { failureText } from '@/utils/failure';
import { ApiError } from '@sprout/core';

import { useOpenSave } from './useOpenSave';

export interface SubmitForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  control: UseFormReturn<Input, unknown, Output>['control'];
  /** Validates, runs `save`, then `onSaved`. A failure, thrown or answered, keeps what was typed. */
  submit: (
    save: (values: Output) => Promise<Outcome | void>,
    onSaved?: (values: Output) => void
  ) => Promise<void>;
  saving: boolean;
  dirty: boolean;
  /** A failed save that no field explains, for an `InlineMessage`. */
  failure: string | undefined;
}

/** react-hook-form on a zod schema, with a server's `details.fields` shown beside their fields. */
export const useSubmitForm = <Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>
): SubmitForm<Input, Output> => {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<string>();
  const { isSubmitting, isDirty } = form.formState;
  const [unanswered, setUnanswered] = useState(false);
  useOpenSave(unanswered || isSubmitting);

  const show = (error: unknown) => {
    if (error instanceof ApiError && !isFinal(error)) setUnanswered(true);
    const fields = Object.entries((error instanceof ApiError && error.details?.fields) || {});
    const own = fields.filter(([path]) => get(form.getValues(), path) !== undefined);
    for (const [path, message] of own) form.setError(path as FieldPath<Input>, { message });
    if (own.length === 0 || own.length < fields.length) setFailure(failureText(error));
  };

  const submit: SubmitForm<Input, Output>['submit'] = async (save, onSaved) => {
    // Return on the keyboard can ask again while the button is busy.
    if (isSubmitting) return;
    setFailure(undefined);
    await form.handleSubmit(async values => {
      const outcome = await save(values).catch((error: unknown) => ({ ok: false, error }));
      if (outcome && 'error' in outcome) return show(outcome.error);
      setUnanswered(false);
      onSaved?.(values);
    })();
  };

  return { form, control: form.control, submit, saving: isSubmitting, dirty: isDirty, failure };
};
