import { useState } from 'react';

import { FORM_OPERATIONS } from '@/components/forms/kinds';
import { useApiWrite } from '@/hooks/useApiWrite';
import { pickDocument } from '@/services/files/pick-document';
import { type ApiError, type FormGroup, type FormKind, groupsOf } from '@sprout/core';

type Reading = { fileName: string } & ({ groups: FormGroup[] } | { error: ApiError });

interface FormImport {
  choose: () => Promise<void>;
  busy: boolean;
  reading: Reading | undefined;
}

export function useFormImport(kind: FormKind): FormImport {
  const read = useApiWrite(FORM_OPERATIONS[kind].import);
  const [reading, setReading] = useState<Reading>();

  const choose = async () => {
    // Systems disagree on a CSV file's type, so any file may be picked and the server judges it.
    const file = await pickDocument();
    if (!file) return;
    const outcome = await read.run({ file });
    const result = outcome.ok ? { groups: groupsOf(outcome.data) } : { error: outcome.error };
    setReading({ fileName: file.name, ...result });
  };

  return { choose, busy: read.busy, reading };
}
