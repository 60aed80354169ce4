import type { QueryState } from '@/components/common/QueryView';
import { type AnyForm, FORM_OPERATIONS, kindOf } from '@/components/forms/kinds';
import { confirm, toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { failureText } from '@/utils/failure';
import { FORM_WORDS, type FormKind } from '@sprout/core';

import { useWholeList } from './useApiList';
import { useApiWrite } from './useApiWrite';
import { useDownload } from './useDownload';

export const useForms = (kind: FormKind): QueryState<AnyForm[]> => {
  const { kindergartenId } = useMembership();
  return useWholeList(FORM_OPERATIONS[kind].list, { kindergartenId });
};

interface FormActions {
  busy: boolean;
  exportAs: (format: 'xlsx' | 'csv') => Promise<unknown>;
  toggleArchived: () => Promise<void>;
}

export const useFormActions = (form: AnyForm): FormActions => {
  const kind = kindOf(form);
  const download = useDownload(FORM_OPERATIONS[kind].export);
  const update = useApiWrite(FORM_OPERATIONS[kind].update);

  const mayArchive = () =>
    confirm({
      title: `Archive “${form.name}”?`,
      message: `Nothing new can be started or scheduled with this ${FORM_WORDS[kind].form}. Existing records stay, and you can restore it at any time.`,
      confirmLabel: 'Archive',
    });

  return {
    busy: download.busy || update.busy,
    exportAs: format => download.run({ id: form.id, format }),
    toggleArchived: async () => {
      if (!form.archived && !(await mayArchive())) return;
      const outcome = await update.run({ id: form.id, archived: !form.archived });
      if (outcome.ok) toast(form.archived ? 'Restored' : 'Archived');
      else toast(failureText(outcome.error) ?? '', 'failed');
    },
  };
};
