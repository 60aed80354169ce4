import { useState } from 'react';

import { Button, InlineMessage, Segmented, SelectField, Sheet, Text } from '@/components/ui';
import { choicesOf, namedChoices, ROLE_LABELS } from '@/config/labels';
import { useWholeList } from '@/hooks/useApiList';
import { useClasses } from '@/hooks/useClasses';
import { useMembership } from '@/store/session';
import { childLabels, extentOf, type Invite, type Role } from '@sprout/core';

import { InviteCode } from './InviteCode';
import { InviteList } from './InviteList';
import { useCreateOrReplace } from '../useCreateOrReplace';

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
  const create = useCreateOrReplace('createInvite');

  const onlyClass = open.length === 1 ? open[0]?.id : undefined;
  const inClass = extentOf('class.read', role) === 'class';
  const forChild = extentOf('child.read', role) === 'child';
  const classId = inClass ? (picked.classId ?? onlyClass) : undefined;
  const children =
    useWholeList('listChildren', forChild && classId ? { classId } : null).data ?? [];
  const labelOf = childLabels(children);
  const about = start.childId ? { childId: start.childId } : { classId: start.classId };

  const send = async () => {
    if (inClass && !classId)
      return setClassError(open.length > 0 ? 'Choose a class' : 'Add a class first');
    const childId = (forChild && picked.childId) || null;
    const outcome = await create.run(
      { kindergartenId, role, classId, childId },
      stored =>
        stored.role === role && stored.classId === (classId ?? null) && stored.childId === childId
    );
    if (outcome.ok) setCreated(outcome.data);
  };

  return (
    <Sheet visible title="Invite" onClose={onClose}>
      {created ? (
        <InviteCode invite={created} onAnother={() => setCreated(undefined)} />
      ) : (
        <>
          {start.childId ? (
            <Text color="muted">
              Whoever uses this code becomes a guardian, and sees the child as soon as they join.
            </Text>
          ) : (
            <>
              <Segmented
                label="Role"
                options={choicesOf(ROLE_LABELS)}
                value={role}
                onChange={setRole}
              />
              {!inClass ? (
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
              {forChild && !!classId && (
                <SelectField
                  label="Child"
                  hint={
                    picked.childId
                      ? 'The parent sees this child as soon as they join.'
                      : 'The parent sees no child until you link them on Guardians.'
                  }
                  options={[
                    NO_CHILD,
                    ...children.map(child => ({ value: child.id, label: labelOf(child) })),
                  ]}
                  value={picked.childId}
                  onChange={childId => setPicked({ classId, childId })}
                />
              )}
            </>
          )}
          <InlineMessage text={create.message} />
          <Button title="Create code" loading={create.busy} onPress={send} />
        </>
      )}
      <InviteList about={about} except={created?.id} />
      <InviteList about={about} used />
    </Sheet>
  );
};
