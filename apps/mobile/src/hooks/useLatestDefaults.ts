import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { SubmitForm } from './useSubmitForm';

/** An editor opens on the cached record. Until something is changed, it follows the server's. */
export function useLatestDefaults<Values extends FieldValues>(
  { form, dirty }: SubmitForm<Values, Values>,
  record: object | undefined,
  values: Values
): void {
  const follow = useEffectEvent(() => {
    if (!dirty) form.reset(values);
  });
  useEffect(() => {
    if (record) follow();
  }, [record]);
}
