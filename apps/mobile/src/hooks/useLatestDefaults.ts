import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { SubmitForm } from './useSubmitForm';

/**
 * An editor opens on the cached record. Until something is changed, it follows the server's.
 * Answers the copy that the form's values came from.
 */
export function useLatestDefaults<
  Values extends FieldValues,
  Output,
  Stored extends object | undefined,
>({ form, dirty }: SubmitForm<Values, Output>, record: Stored, values: Values): Stored {
  const [opened, setOpened] = useState(record);
  if (record && record !== opened && !dirty) setOpened(record);
  const follow = useEffectEvent(() => form.reset(values));
  useEffect(() => {
    if (opened) follow();
  }, [opened]);
  return opened;
}
