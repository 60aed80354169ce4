import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import type { ActionGroup } from '@/components/quality/action-groups';
import { FormField, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { dotted } from '@/utils/wording';
import { noteField, strings } from '@sprout/core';

interface DoneSheetProps {
  group: ActionGroup;
  onClose: () => void;
}

const schema = z.object({ note: noteField.trim(), photoUrls: strings });

export const DoneSheet = ({ group: { items, latest, title }, onClose }: DoneSheetProps) => {
  const closing = useApiWrite('closeActionItems');
  const state = useSubmitForm(schema, { note: latest.note ?? '', photoUrls: latest.photoUrls });
  const { control, submit } = state;

  const save = () =>
    submit(
      // An untouched form keeps whatever each item already says.
      ({ note, photoUrls }) =>
        closing.run({
          ids: items.map(item => item.id),
          ...(state.dirty && { note: note || null, photoUrls }),
        }),
      () => {
        toast('Marked done');
        onClose();
      }
    );

  return (
    <FormSheet
      title={items.length > 1 ? `Close ${items.length} repeats together` : 'Close this action item'}
      saveTitle="Mark done"
      onSave={() => void save()}
      {...{ state, onClose }}
    >
      <Text color="muted">{dotted(latest.className, title)}</Text>
      <FormField control={control} name="note" label="What was done (optional)" multiline />
      <Controller
        control={control}
        name="photoUrls"
        render={({ field }) => <PhotoStrip photos={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
};
