import { useState } from 'react';

import { Button, Sheet } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';

import { Contacts } from './Contacts';
import { useOpenThread } from './useOpenThread';

interface WriteToTeacherProps {
  childId: string;
}

/** For a guardian, while the child has a teacher. Among several teachers it asks which. */
export const WriteToTeacher = ({ childId }: WriteToTeacherProps) => {
  const isGuardian = useCan('thread.joinAsGuardian');
  const { data } = useApiQuery('listChildContacts', isGuardian ? { id: childId } : null);
  const { open, busy } = useOpenThread(childId);
  const [choosing, setChoosing] = useState(false);
  const [teacher, ...others] = data?.people ?? [];
  if (!teacher) return null;

  return (
    <>
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        title="Write to the teacher"
        loading={busy}
        onPress={() => (others.length > 0 ? setChoosing(true) : open(teacher.id))}
      />
      <Sheet visible={choosing} title="Write to the teacher" onClose={() => setChoosing(false)}>
        <Contacts childId={childId} onOpened={() => setChoosing(false)} />
      </Sheet>
    </>
  );
};
