import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { EVERYONE } from '@/components/notices/wording';
import { FormField, SelectField } from '@/components/ui';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { type Notice, operations } from '@sprout/core';

import { useAudiences } from './useAudiences';

const noticeInput = operations.createNotice.input
  .pick({ title: true, body: true })
  .extend({ audience: z.string().min(1, 'Choose who gets it') });

interface NoticeSheetProps {
  onClose: () => void;
}

export const NoticeSheet = ({ onClose }: NoticeSheetProps) => {
  const { kindergartenId } = useMembership();
  const audiences = useAudiences();
  const editor = useRecordEditor({
    create: 'createNotice',
    update: 'updateNotice',
    opened: undefined,
    fieldsOf: ({ classId, title, body }: Notice) => ({ classId, title, body }),
    names: {
      classId: [
        'To',
        classId => audiences.find(({ value }) => value === classId)?.label ?? EVERYONE,
      ],
      title: 'Title',
      body: 'Text',
    },
  });
  // Families read a notice at once, so among several audiences none is assumed.
  const state = useSubmitForm(noticeInput, {
    audience: audiences.length === 1 ? audiences[0]?.value : '',
    title: '',
    body: '',
  });

  const post = () =>
    state.submit(
      ({ audience, ...notice }) =>
        editor.save(
          { ...notice, classId: audience === EVERYONE ? null : audience },
          { kindergartenId }
        ),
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
        hint="Families see it as soon as you post it."
      />
    </FormSheet>
  );
};
