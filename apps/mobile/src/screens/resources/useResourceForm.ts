import { z } from 'zod';

import { useApiWrite } from '@/hooks/useApiWrite';
import { useLatestDefaults } from '@/hooks/useLatestDefaults';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { pickDocument } from '@/services/files/pick-document';
import { toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { asTyped, operations, type Resource } from '@sprout/core';

const resourceInput = operations.createResource.input
  .pick({ title: true, category: true, body: true })
  .extend({ file: z.object({ url: z.string(), name: z.string() }).nullable() });
type Values = z.infer<typeof resourceInput>;

interface ResourceFormState extends SubmitForm<Values, Values> {
  /** Uploads a picked file at once, so that a refusal shows before Save. */
  attach: () => Promise<void>;
  uploading: boolean;
  uploadFailure: string | null;
  save: () => Promise<void>;
}

const valuesOf = (resource: Resource | undefined): Values => ({
  title: resource?.title ?? '',
  category: resource?.category ?? '',
  body: asTyped(resource?.body ?? ''),
  file: resource?.fileUrl
    ? { url: resource.fileUrl, name: resource.fileName ?? 'Attachment' }
    : null,
});

export function useResourceForm(resource: Resource | undefined): ResourceFormState {
  const { kindergartenId } = useMembership();
  const create = useApiWrite('createResource');
  const update = useApiWrite('updateResource');
  const upload = useApiWrite('createUpload');
  const stored = valuesOf(resource);
  const state = useSubmitForm(resourceInput, stored);
  useLatestDefaults(state, resource, stored);
  const leave = useLeaveGuard(state.dirty || upload.busy);

  const send = ({ file, ...texts }: Values) => {
    const fields = { ...texts, fileUrl: file?.url ?? null };
    return resource
      ? update.run({ ...fields, id: resource.id })
      : create.run({ ...fields, kindergartenId });
  };

  return {
    ...state,
    uploading: upload.busy,
    uploadFailure: upload.message && `The file was not attached. ${upload.message}`,
    attach: async () => {
      const file = await pickDocument();
      if (!file) return;
      const outcome = await upload.run({ file });
      if (!outcome.ok) return;
      state.form.setValue(
        'file',
        { url: outcome.data.url, name: file.name },
        { shouldDirty: true }
      );
    },
    save: () =>
      state.submit(send, () => {
        toast('Saved');
        leave();
      }),
  };
}
