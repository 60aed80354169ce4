import { useState } from 'react';

import { Button, InlineMessage, Segmented, SelectField, Sheet } from '@/components/ui';
import { choicesOf, namedChoices, ROLE_LABELS } from '@/config/labels';
import { useWholeList } from '@/hooks/useApiList';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useClasses } from '@/hooks/useClasses';
import { useMembership } from '@/store/session';
import type { Invite, Role } from '@sprout/core';

import { InviteCode } from './InviteCode';
import { UnusedInvites } from './UnusedInvites';

const NO_CHILD = { value: '', label: 'Link a child later' };

interface InviteSheetProps {
  classId?: string;
  childId?: string;
  onClose: () => void;
}

export const InviteSheet = ({ onClose, ...start }: InviteSheetProps) => {
  const { kindergartenId } = useMembership();
  const { open } = useClasses();
  const [role, setRole] = useState<Role>(start.childId ? 'parent' : 'teacher');
  const [picked, setPicked] = useState({ classId: start.classId, childId: start.childId ?? '' });
  const [created, setCreated] = useState<Invite>();
  const [classError, setClassError] = useState<string>();
  const create = useApiWrite('createInvite');

  const onlyClass = open.length === 1 ? open[0]?.id : undefined;
  const classId = role === 'principal' ? undefined : (picked.classId ?? onlyClass);
  const children = useWholeList('listChildren', role === 'parent' && classId ? { classId } : null);

  const send = async () => {
    if (role !== 'principal' && !classId)
      return setClassError(open.length > 0 ? 'Choose a class' : 'Add a class first');
    const childId = (role === 'parent' && picked.childId) || undefined;
    const outcome = await create.run({ kindergartenId, role, classId, childId });
    if (outcome.ok) setCreated(outcome.data);
  };

  return (
    <Sheet visible title="Invite" onClose={onClose}>
      {created ? (
        <InviteCode invite={created} onAnother={() => setCreated(undefined)} />
      ) : (
        <>
          <Segmented
            label="Role"
            options={choicesOf(ROLE_LABELS)}
            value={role}
            onChange={setRole}
          />
          {role === 'principal' ? (
            <InlineMessage
              tone="mid"
              text="A principal sees and manages everything in the kindergarten."
            />
          ) : (
            <SelectField
              label="Class"
              options={namedChoices(open)}
              value={classId}
              error={classId ? undefined : classError}
              onChange={id => setPicked({ classId: id, childId: '' })}
            />
          )}
          {role === 'parent' && !!classId && (
            <SelectField
              label="Child"
              hint={
                picked.childId
                  ? 'The parent sees this child as soon as they join.'
                  : 'The parent sees no child until you link them on Guardians.'
              }
              options={[NO_CHILD, ...namedChoices(children.data ?? [])]}
              value={picked.childId}
              onChange={childId => setPicked({ classId, childId })}
            />
          )}
          <InlineMessage text={create.message} />
          <Button title="Create code" loading={create.busy} onPress={send} />
        </>
      )}
      <UnusedInvites except={created?.id} />
    </Sheet>
  );
};
