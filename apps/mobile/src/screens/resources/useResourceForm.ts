import { z } from 'zod';

import { useApiWrite } from '@/hooks/useApiWrite';
import { useLatestDefaults } from '@/hooks/useLatestDefaults';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { pickDocument } from '@/services/files/pick-document';
import { toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { asTyped, hasWords, operations, type Resource } from '@sprout/core';

const resourceInput = operations.createResource.input
  .pick({ title: true, category: true, body: true })
  .extend({ file: z.object({ url: z.string(), name: z.string() }).nullable() })
  .refine(({ body, file }) => file !== null || hasWords(body), {
    path: ['body'],
    error: 'Write some text or attach a file',
  });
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

const fieldsFrom = ({ file, ...texts }: Values) => ({ ...texts, fileUrl: file?.url ?? null });

export function useResourceForm(resource: Resource | undefined): ResourceFormState {
  const { kindergartenId } = useMembership();
  const upload = useApiWrite('createUpload');
  const stored = valuesOf(resource);
  const state = useSubmitForm(resourceInput, stored);
  const leave = useLeaveGuard(state.dirty || upload.busy);

  const fileNameOf = (url: string | null): string => {
    const own = state.form.getValues('file');
    if (url === null) return 'No file';
    return url === own?.url ? own.name : 'A file that they attached';
  };
  const editor = useRecordEditor({
    create: 'createResource',
    update: 'updateResource',
    opened: useLatestDefaults(state, resource, stored),
    fieldsOf: (record: Resource) => fieldsFrom(valuesOf(record)),
    names: {
      title: 'Title',
      category: 'Category',
      body: 'Text',
      fileUrl: ['Attachment', fileNameOf],
    },
  });

  return {
    ...state,
    uploading: upload.busy,
    uploadFailure: upload.message && `The file was not attached. ${upload.message}`,
    attach: async () => {
      const file = await pickDocument();
      if (!file) return;
      const outcome = await upload.run({ file, as: 'attachment' });
      if (!outcome.ok) return;
      state.form.setValue(
        'file',
        { url: outcome.data.url, name: file.name },
        { shouldDirty: true }
      );
      if (state.form.getFieldState('body').invalid) await state.form.trigger('body');
    },
    save: () =>
      state.submit(
        values => editor.save(fieldsFrom(values), { kindergartenId }),
        () => {
          toast('Saved');
          leave();
        }
      ),
  };
}
