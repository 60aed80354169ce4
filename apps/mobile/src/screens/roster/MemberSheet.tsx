import { useState } from 'react';

import {
  Button,
  ButtonRow,
  CheckRow,
  InlineMessage,
  RowGroup,
  Sheet,
  Text,
  Titled,
} from '@/components/ui';
import { ROLE_LABELS } from '@/config/labels';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useClasses } from '@/hooks/useClasses';
import { refreshMe } from '@/services/session';
import { confirm, toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { dotted } from '@/utils/wording';
import type { Membership } from '@sprout/core';

interface MemberSheetProps {
  member: Membership;
  onClose: () => void;
}

export const MemberSheet = ({ member, onClose }: MemberSheetProps) => {
  const { userId } = useMembership();
  const { all, open } = useClasses();
  const held = all.filter(({ id }) => member.classIds.includes(id));
  const classes = [...held, ...open.filter(schoolClass => !held.includes(schoolClass))];
  const update = useApiWrite('updateMembership');
  const [classIds, setClassIds] = useState(member.classIds);
  const { displayName, role } = member;
  const active = member.status === 'active';
  const hasClasses = active && role !== 'principal';
  const dirty =
    classIds.length !== member.classIds.length ||
    classIds.some(id => !member.classIds.includes(id));

  const change = async (
    changes: Partial<Pick<Membership, 'status' | 'classIds'>>,
    done: string
  ) => {
    if (!(await update.run({ id: member.id, ...changes })).ok) return;
    onClose();
    toast(done);
    // Should this fail, the next request's refusal or the next start brings the session up to date.
    if (member.userId === userId) await refreshMe().catch(() => undefined);
  };

  const remove = async () => {
    const sure = await confirm({
      title: `Remove ${displayName}?`,
      message: `Their access as a ${role} ends at once${role === 'parent' ? ', with their links to children' : ''}. What they wrote stays.`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (sure) await change({ status: 'removed' }, `Removed ${displayName}`);
  };

  return (
    <Sheet
      visible
      title={displayName}
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <InlineMessage text={update.message} />
          <ButtonRow>
            {active && (
              <Button title="Remove" variant="danger" disabled={update.busy} onPress={remove} />
            )}
            {hasClasses && (
              <Button
                title="Save"
                disabled={!dirty}
                loading={update.busy}
                onPress={() => change({ classIds }, 'Classes saved')}
              />
            )}
            {!active && (
              <Button
                title="Restore access"
                loading={update.busy}
                onPress={() => change({ status: 'active' }, `Restored ${displayName}`)}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <Text selectable color="muted">
        {dotted(ROLE_LABELS[role], member.phoneOrEmail)}
      </Text>
      {hasClasses && (
        <Titled title="Classes">
          <RowGroup>
            {classes.map(({ id, name }) => (
              <CheckRow
                key={id}
                title={name}
                checked={classIds.includes(id)}
                onChange={checked =>
                  setClassIds(checked ? [...classIds, id] : classIds.filter(other => other !== id))
                }
              />
            ))}
          </RowGroup>
        </Titled>
      )}
    </Sheet>
  );
};
