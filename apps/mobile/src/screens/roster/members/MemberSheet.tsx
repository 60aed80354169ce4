import { useState } from 'react';

import { ResetCodeButton } from '@/components/accounts/ResetCodeButton';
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
import { useMembers } from '@/hooks/useMembers';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { refreshMe } from '@/services/session';
import { confirm, toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import type { Outcome } from '@/utils/announce';
import { dotted } from '@/utils/wording';
import { extentOf, type Membership } from '@sprout/core';

import { LEAVING_EFFECTS, REMOVAL_EFFECTS, RESTORE_EFFECTS } from './wording';

interface MemberSheetProps {
  member: Membership;
  onClose: () => void;
}

export const MemberSheet = ({ member, onClose }: MemberSheetProps) => {
  const { userId } = useMembership();
  const { all, open, nameOf } = useClasses();
  const namesOf = (ids: string[]) => ids.map(nameOf).join(', ');
  const held = all.filter(({ id }) => member.classIds.includes(id));
  const classes = [...held, ...open.filter(schoolClass => !held.includes(schoolClass))];
  const update = useApiWrite('updateMembership');
  const editor = useRecordEditor({
    update: 'updateMembership',
    opened: member,
    fieldsOf: ({ classIds }: Membership) => ({ classIds }),
    names: { classIds: ['Classes', namesOf] },
  });
  const [classIds, setClassIds] = useState(member.classIds);
  const { displayName, role } = member;
  const active = member.status === 'active';
  const hasClasses = active && extentOf('class.read', role) === 'class';
  const peers = useMembers({ role, status: 'active' });
  const lastManager = active && !!extentOf('member.manage', role) && peers.data?.length === 1;
  const left = member.classIds.filter(id => !classIds.includes(id));
  const dirty = left.length > 0 || classIds.length !== member.classIds.length;

  const finish = async ({ ok }: Outcome, done: string) => {
    if (!ok) return;
    onClose();
    toast(done);
    // Should this fail, the next request's refusal or the next start brings the session up to date.
    if (member.userId === userId) await refreshMe().catch(() => undefined);
  };

  const saveClasses = async () => {
    const message = left.length > 0 && LEAVING_EFFECTS[role];
    const title = `Take ${displayName} out of ${namesOf(left)}?`;
    if (!message || (await confirm({ title, message, confirmLabel: 'Take out' })))
      await finish(await editor.save({ classIds }), 'Classes saved');
  };

  const remove = async () => {
    const sure = await confirm({
      title: `Remove ${displayName}?`,
      message: `Their access as a ${role} ends at once, and what they wrote stays.\n\n${REMOVAL_EFFECTS[role]}`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (sure)
      await finish(
        await update.run({ id: member.id, status: 'removed' }),
        `Removed ${displayName}`
      );
  };

  const restore = async () =>
    finish(await update.run({ id: member.id, status: 'active' }), `Restored ${displayName}`);

  return (
    <Sheet
      visible
      title={displayName}
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <InlineMessage text={update.message ?? editor.message} />
          <ButtonRow>
            {active && !lastManager && (
              <Button title="Remove" variant="danger" disabled={update.busy} onPress={remove} />
            )}
            {hasClasses && (
              <Button title="Save" disabled={!dirty} loading={editor.busy} onPress={saveClasses} />
            )}
            {!active && <Button title="Restore access" loading={update.busy} onPress={restore} />}
          </ButtonRow>
        </>
      }
    >
      <Text selectable color="muted">
        {dotted(ROLE_LABELS[role], member.phoneOrEmail)}
      </Text>
      {!!member.children?.length && (
        <Text>Linked to {member.children.map(child => child.name).join(', ')}</Text>
      )}
      {!active && (
        <InlineMessage
          tone="neutral"
          text={`If you restore their access: ${RESTORE_EFFECTS[role]}`}
        />
      )}
      {lastManager && (
        <InlineMessage
          tone="neutral"
          text="The last principal cannot be removed. Invite another first."
        />
      )}
      {active && !extentOf('member.manage', role) && <ResetCodeButton member={member} />}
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
