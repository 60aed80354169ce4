import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { FormSheet, QueryView } from '@/components/common';
import { RelationField } from '@/components/roster/RelationField';
import { CheckRow, InlineMessage, RowGroup, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useCan } from '@/hooks/useCan';
import { useMembers } from '@/hooks/useMembers';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useMembership } from '@/store/session';
import { dotted } from '@/utils/wording';
import { type Child, type Membership, operations } from '@sprout/core';

import { MemberSearchField } from '../members/MemberSearchField';
import { useMemberSearch } from '../members/useMemberSearch';
import { useCreateOrReplace } from '../useCreateOrReplace';

const MOST_SHOWN = 60;
const linkInput = operations.createGuardianship.input.pick({ userId: true, relation: true });

interface GuardianSheetProps {
  child: Child;
  /** The users who are guardians already. */
  linked: string[];
  onClose: () => void;
}

export const GuardianSheet = ({ child, linked, onClose }: GuardianSheetProps) => {
  const { userId } = useMembership();
  const manages = useCan('member.manage');
  const parents = useMembers({
    classId: manages ? undefined : child.classId,
    role: 'parent',
    status: 'active',
  });
  const search = useMemberSearch();
  const link = useCreateOrReplace('createGuardianship');
  const correct = useApiWrite('updateGuardianship');
  const state = useSubmitForm(linkInput, { userId: '', relation: '' });
  // An unanswered try may have linked the chosen parent, who must stay in the list.
  const [taken] = useState(manages ? linked : [...linked, userId]);
  const candidates = {
    ...parents,
    data: parents.data?.filter(parent => !taken.includes(parent.userId)),
  };

  const save = () =>
    state.submit(async values => {
      const outcome = await link.run(
        { ...values, childId: child.id },
        stored => stored.userId === values.userId
      );
      return outcome.ok && outcome.data.relation !== values.relation
        ? correct.run({ id: outcome.data.id, relation: values.relation })
        : outcome;
    }, onClose);

  /** The chosen parent, and the first few who match: those of this class until something is typed. */
  const shownOf = (list: Membership[], chosen: string): Membership[] => {
    const near = list.filter(parent => parent.classIds.includes(child.classId));
    const found = (search.text || near.length === 0 ? list.filter(search.matches) : near).slice(
      0,
      MOST_SHOWN
    );
    return list.filter(parent => parent.userId === chosen || found.includes(parent));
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
          message: 'A parent first joins with an invite from the principal.',
        }}
      >
        {list => (
          <>
            <RelationField control={state.control} label="Relation" />
            <MemberSearchField search={search} />
            <Controller
              control={state.control}
              name="userId"
              render={({ field, fieldState: { error } }) => (
                <>
                  <InlineMessage
                    text={error && (field.value ? error.message : 'Choose a parent')}
                  />
                  <RowGroup role="radiogroup" aria-label="Parent">
                    {shownOf(list, field.value).map(parent => (
                      <CheckRow
                        key={parent.id}
                        radio
                        title={parent.displayName}
                        subtitle={dotted(search.childrenOf(parent), parent.phoneOrEmail)}
                        checked={parent.userId === field.value}
                        onChange={() => field.onChange(parent.userId)}
                      />
                    ))}
                  </RowGroup>
                  {shownOf(list, field.value).length < list.length && (
                    <Text variant="caption">Search to find another parent.</Text>
                  )}
                </>
              )}
            />
          </>
        )}
      </QueryView>
    </FormSheet>
  );
};
