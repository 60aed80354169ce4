import { useRef, useState } from 'react';

import type { WriteOutcome } from '@/hooks/useApiTask';
import { useApiWrite } from '@/hooks/useApiWrite';
import { pickDocument } from '@/services/files/pick-document';
import {
  type ApiError,
  type DateOrder,
  type FileAddress,
  type ImportChoices,
  type InputOf,
  type OutputOf,
  type Reading,
  readingSchema,
} from '@sprout/core';

type ImportName = 'importFramework' | 'importQualityTemplate' | 'importChildren';

export type Choices = ImportChoices & { dateOrder?: DateOrder };

export interface FileImport<Preview> {
  /** Undefined until a file is chosen. */
  fileName: string | undefined;
  busy: boolean;
  /** What the file gives under the present choices, or else the `error`. */
  preview: Preview | undefined;
  error: ApiError | undefined;
  reading: Reading | undefined;
  choices: Choices;
  /** The preview is up to date, and no question is open. */
  settled: boolean;
  chooseFile: () => Promise<void>;
  /** Reads the file again with these choices laid over the earlier ones. */
  choose: (changes: Choices) => Promise<Preview | undefined>;
}

interface Read<Preview> {
  file: FileAddress;
  choices: Choices;
  outcome?: WriteOutcome<Preview>;
}

/** A file's preview, and the user's say in how it is read. Nothing is stored. */
export function useImport<N extends ImportName>(
  name: N,
  place: Partial<InputOf<N>> = {}
): FileImport<OutputOf<N>> {
  const { run, busy } = useApiWrite(name);
  const [read, setRead] = useState<Read<OutputOf<N>>>();
  const latest = useRef<Read<OutputOf<N>>>(undefined);

  const readFile = async (asked: Read<OutputOf<N>>): Promise<OutputOf<N> | undefined> => {
    latest.current = asked;
    setRead(asked);
    const { dateOrder, ...choices } = asked.choices;
    const input = { ...place, file: asked.file, dateOrder, choices: JSON.stringify(choices) };
    const outcome = await run(input as InputOf<N>);
    if (latest.current !== asked) return undefined;
    setRead({ ...asked, outcome });
    return outcome.ok ? outcome.data : undefined;
  };

  const { outcome } = read ?? {};
  const preview: OutputOf<N> | undefined = outcome?.ok ? outcome.data : undefined;
  const error = outcome?.ok ? undefined : outcome?.error;
  return {
    fileName: read?.file.name,
    busy,
    preview,
    error,
    reading: preview ?? readingSchema.safeParse(error?.details).data,
    choices: read?.choices ?? {},
    settled: !busy && preview?.versions.length === 0,
    async chooseFile() {
      // Systems disagree on a CSV file's type, so any file may be picked and the server judges it.
      const file = await pickDocument();
      if (file) await readFile({ file, choices: {} });
    },
    choose: async changes =>
      read && readFile({ ...read, choices: { ...read.choices, ...changes } }),
  };
}
