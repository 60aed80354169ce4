import { useState } from 'react';

import { api, call } from '@/services/api';
import { handOver } from '@/services/files/hand-over';
import { toast } from '@/store/overlays';
import { failureText } from '@/utils/failure';
import type { FileData, InputOf, OperationName, OutputOf } from '@sprout/core';

type DownloadName = {
  [N in OperationName]: OutputOf<N> extends FileData ? N : never;
}[OperationName];

interface Download<N extends DownloadName> {
  run: (input: InputOf<N>, fileName?: string) => Promise<void>;
  busy: boolean;
}

/** Fetches a file, then shares it on a phone or saves it on the web. */
export function useDownload<N extends DownloadName>(name: N): Download<N> {
  const [busy, setBusy] = useState(false);

  const run = async (input: InputOf<N>, fileName?: string): Promise<void> => {
    setBusy(true);
    try {
      const file = (await call(api, name, input)) as FileData;
      await handOver({ ...file, name: fileName ?? file.name });
    } catch (error) {
      toast(failureText(error) ?? '', 'failed');
    } finally {
      setBusy(false);
    }
  };
  return { run, busy };
}
