import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, QueryView } from '@/components/common';
import { CheckRow, FormField, InlineMessage, RowGroup, Text, Titled } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useMembership } from '@/store/session';
import { type Area, nameField, strings } from '@sprout/core';

interface AreaSheetProps {
  /** Without one, an area is added. */
  area?: Area;
  onClose: () => void;
}

const schema = z.object({ name: nameField, memberIds: strings, archived: z.boolean() });

const fieldsOf = ({ name, memberIds, archived }: Area) => ({ name, memberIds, archived });

export const AreaSheet = ({ area, onClose }: AreaSheetProps) => {
  const { kindergartenId } = useMembership();
  const teachers = useMembers({ status: 'active', role: 'teacher' });
  const state = useSubmitForm(
    schema,
    area ? fieldsOf(area) : { name: '', memberIds: [], archived: false }
  );
  const { control } = state;
  const editor = useRecordEditor({
    create: 'createArea',
    update: 'updateArea',
    opened: area,
    fieldsOf,
    names: { name: 'Name', memberIds: 'Teachers', archived: 'Archived' },
  });
  const save = () => state.submit(values => editor.save(values, { kindergartenId }), onClose);

  return (
    <FormSheet title={area ? 'Edit area' : 'New area'} onSave={save} {...{ state, onClose }}>
      <FormField control={control} name="name" label="Name" autoFocus={!area} />
      <Titled title="Who looks after it">
        <Text variant="caption" className="px-1">
          They do its self-checks, read its visits and close its action items. If you take somebody
          off, her open items here go to the others.
        </Text>
        <Controller
          control={control}
          name="memberIds"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <QueryView
              query={teachers}
              empty={{
                icon: 'people-outline',
                title: 'No teachers yet',
                message: 'Invite one from Home.',
              }}
            >
              {all => (
                <>
                  <InlineMessage text={error?.message} />
                  <RowGroup>
                    {all.map(({ userId, displayName }) => (
                      <CheckRow
                        key={userId}
                        title={displayName}
                        checked={value.includes(userId)}
                        onChange={checked =>
                          onChange(checked ? [...value, userId] : value.filter(id => id !== userId))
                        }
                      />
                    ))}
                  </RowGroup>
                </>
              )}
            </QueryView>
          )}
        />
      </Titled>
      {area && (
        <Controller
          control={control}
          name="archived"
          render={({ field }) => (
            <RowGroup>
              <CheckRow
                title="Archived"
                subtitle="It takes no new visits or self-checks. Its history stays."
                checked={field.value}
                onChange={field.onChange}
              />
            </RowGroup>
          )}
        />
      )}
    </FormSheet>
  );
};
