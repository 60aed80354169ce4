import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { EVERYONE } from '@/components/notices/wording';
import { FormField, SelectField } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useClasses } from '@/hooks/useClasses';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { operations } from '@sprout/core';

const noticeInput = operations.createNotice.input
  .pick({ title: true, body: true })
  .extend({ audience: z.string().min(1, 'Choose who gets it') });

interface NoticeSheetProps {
  onClose: () => void;
}

export const NoticeSheet = ({ onClose }: NoticeSheetProps) => {
  const { kindergartenId, role } = useMembership();
  const audiences = [
    ...(role === 'principal' ? [{ value: EVERYONE, label: EVERYONE }] : []),
    ...namedChoices(useClasses().open),
  ];
  const create = useApiWrite('createNotice');
  // A notice cannot be taken back, so among several audiences none is assumed.
  const state = useSubmitForm(noticeInput, {
    audience: audiences.length === 1 ? audiences[0]?.value : '',
    title: '',
    body: '',
  });

  const post = () =>
    state.submit(
      ({ audience, ...notice }) =>
        create.run({ ...notice, kindergartenId, classId: audience === EVERYONE ? null : audience }),
      () => {
        toast('Notice posted');
        onClose();
      }
    );

  return (
    <FormSheet title="New notice" saveTitle="Post" state={state} onSave={post} onClose={onClose}>
      <Controller
        control={state.control}
        name="audience"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <SelectField
            label="To"
            options={audiences}
            {...{ value, onChange }}
            error={error?.message}
          />
        )}
      />
      <FormField control={state.control} name="title" label="Title" />
      <FormField
        control={state.control}
        name="body"
        label="Text"
        multiline
        hint="A notice cannot be changed once it is posted."
      />
    </FormSheet>
  );
};
