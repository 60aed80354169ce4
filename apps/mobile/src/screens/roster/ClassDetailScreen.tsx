import { useState } from 'react';

import { PendingScreen } from '@/components/common';
import { ClassSheet } from '@/components/roster/ClassSheet';
import { Button, IconButton, InlineMessage } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import type { RouteProps } from '@/navigation/types';
import { announce } from '@/utils/announce';

import { classCaption } from './captions';
import { ClassRoster } from './ClassRoster';
import { InviteSheet } from './InviteSheet';

export const ClassDetailScreen = ({ route }: RouteProps<'ClassDetail'>) => {
  const { classId } = route.params;
  const query = useApiQuery('getClass', { id: classId });
  const update = useApiWrite('updateClass');
  const [sheet, setSheet] = useState<'class' | 'invite'>();
  const close = () => setSheet(undefined);
  const restore = async () =>
    announce(await update.run({ id: classId, archived: false }), 'Class restored');

  const schoolClass = query.data;
  if (!schoolClass) return <PendingScreen title="Class" query={query} />;

  return (
    <>
      <ClassRoster
        schoolClass={schoolClass}
        title={schoolClass.name}
        subtitle={classCaption(schoolClass)}
        action={
          <>
            {!schoolClass.archived && (
              <IconButton
                icon="person-add-outline"
                label="Invite"
                onPress={() => setSheet('invite')}
              />
            )}
            <IconButton
              icon="create-outline"
              label="Edit class"
              onPress={() => setSheet('class')}
            />
          </>
        }
        toolbar={
          schoolClass.archived && (
            <InlineMessage
              tone="mid"
              icon="archive"
              text="This class is archived and takes no new records."
              action={
                <Button
                  title="Restore"
                  variant="plain"
                  compact
                  loading={update.busy}
                  onPress={restore}
                />
              }
            />
          )
        }
      />
      {sheet === 'class' && <ClassSheet schoolClass={schoolClass} onClose={close} />}
      {sheet === 'invite' && <InviteSheet classId={classId} onClose={close} />}
    </>
  );
};
