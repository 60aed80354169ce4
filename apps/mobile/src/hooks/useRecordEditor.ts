import { useState } from 'react';

import { withUploadedPhotos } from '@/services/photos/upload';
import { choose } from '@/store/overlays';
import { type Fields, RecordEdit } from '@/utils/RecordEdit';
import { type InputOf, type OperationName, type OutputOf, wrongState } from '@sprout/core';

import { useApiTask, type WriteOutcome, type WriteState } from './useApiTask';

/** What a field is called in a question, and how to show a value that is not plain text. */
export type FieldName<Value> = string | [name: string, show: (value: Value) => string];

interface EditorOptions<Create, Update extends OperationName, Own> {
  /** Left out by a form that only edits. */
  create?: Create;
  /** Its input takes `wasField`. */
  update: Update;
  /** The record that the form's values came from, not a later copy; undefined for a new one. */
  opened: (OutputOf<Update> & { id: string }) | undefined;
  /** A record as `save` would be given it by an untouched form. */
  fieldsOf: (record: OutputOf<Update>) => Own;
  names: NoInfer<{ [Field in keyof Own]-?: FieldName<Own[Field]> }>;
}

export interface RecordEditor<
  Create extends OperationName,
  Update extends OperationName,
  Own,
> extends WriteState {
  /** `place` is what only a create takes, such as the kindergarten. */
  save: (fields: Own, place?: Partial<InputOf<Create>>) => Promise<WriteOutcome<OutputOf<Update>>>;
  /** For a form that stays open to add another. */
  startAnother: () => void;
}

const plainly = (value: unknown): string => String(value ?? '') || '(nothing)';

/** Asks which of two changes to one thing stands. */
export async function keepsMine(
  called: FieldName<never>,
  theirs: unknown,
  mine: unknown
): Promise<boolean> {
  const [name, show] = typeof called === 'string' ? [called, plainly] : called;
  const choice = await choose({
    title: `${name}: somebody else changed it too`,
    message: `Theirs:\n${show(theirs as never)}\n\nYours:\n${show(mine as never)}`,
    confirmLabel: 'Keep mine',
    otherLabel: 'Keep theirs',
    cancelLabel: 'Keep editing',
  });
  if (choice === 'cancel') throw wrongState('Somebody else changed this. Save again to choose.');
  return choice === 'confirm';
}

/** Saves a form's record: once however often it is tried, and never over somebody else's change. */
export function useRecordEditor<
  Update extends OperationName,
  Own extends Partial<InputOf<Update>>,
  Create extends OperationName = never,
>({
  create,
  update,
  opened,
  fieldsOf,
  names,
}: EditorOptions<Create, Update, Own>): RecordEditor<Create, Update, Own> {
  const { perform, ...state } = useApiTask();
  const [edit, setEdit] = useState(() => new RecordEdit());

  const save: RecordEditor<Create, Update, Own>['save'] = (fields, place) =>
    perform(async send => {
      const saved = await edit.save(await withUploadedPhotos(fields as Fields), {
        opened: opened as Fields | undefined,
        fieldsOf: fieldsOf as (record: Fields) => Fields,
        create: input => send(create!, { ...place, ...input } as never) as Promise<Fields>,
        update: input => send(update, input as never) as Promise<Fields>,
        keepsMine: (field, theirs, mine) => keepsMine(names[field as keyof Own], theirs, mine),
      });
      return saved as OutputOf<Update>;
    });

  return { ...state, save, startAnother: () => setEdit(new RecordEdit()) };
}
