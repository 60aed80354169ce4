import { Controller } from 'react-hook-form';

import { FormSheet, QueryView } from '@/components/common';
import { CheckRow, FormField, InlineMessage, RowGroup } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useMembers } from '@/hooks/useMembers';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useMembership } from '@/store/session';
import { type Child, operations } from '@sprout/core';

const linkInput = operations.createGuardianship.input.pick({ userId: true, relation: true });

interface GuardianSheetProps {
  child: Child;
  /** The users who are guardians already. */
  linked: string[];
  onClose: () => void;
}

export const GuardianSheet = ({ child, linked, onClose }: GuardianSheetProps) => {
  const { role, userId } = useMembership();
  const parents = useMembers({ classId: child.classId, role: 'parent', status: 'active' });
  const link = useApiWrite('createGuardianship');
  const state = useSubmitForm(linkInput, { userId: '', relation: '' });
  const save = () => state.submit(values => link.run({ ...values, childId: child.id }), onClose);

  // A teacher cannot link themselves.
  const taken = role === 'teacher' ? [...linked, userId] : linked;
  const candidates = {
    ...parents,
    data: parents.data?.filter(parent => !taken.includes(parent.userId)),
  };

  return (
    <FormSheet
      title={`Link a parent to ${child.name}`}
      state={state}
      saveTitle="Link"
      onSave={save}
      onClose={onClose}
    >
      <QueryView
        query={candidates}
        empty={{
          icon: 'person-add-outline',
          title: 'No parent to link',
          message: 'A parent first joins this class with an invite from the principal.',
        }}
      >
        {list => (
          <>
            <FormField
              control={state.control}
              name="relation"
              label="Relation"
              placeholder="Mother, father, grandparent…"
            />
            <Controller
              control={state.control}
              name="userId"
              render={({ field, fieldState: { error } }) => (
                <>
                  <InlineMessage
                    text={error && (field.value ? error.message : 'Choose a parent')}
                  />
                  <RowGroup role="radiogroup" aria-label="Parent">
                    {list.map(parent => (
                      <CheckRow
                        key={parent.id}
                        radio
                        title={parent.displayName}
                        subtitle={parent.phoneOrEmail}
                        checked={parent.userId === field.value}
                        onChange={() => field.onChange(parent.userId)}
                      />
                    ))}
                  </RowGroup>
                </>
              )}
            />
          </>
        )}
      </QueryView>
    </FormSheet>
  );
};
