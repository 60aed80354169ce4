import { useState } from 'react';

import { PendingScreen } from '@/components/common';
import { ClassSheet } from '@/components/roster/ClassSheet';
import { Button, IconButton, InlineMessage } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { isNameInUse, useClasses } from '@/hooks/useClasses';
import type { RouteProps } from '@/navigation/types';
import { toast } from '@/store/overlays';
import { announce } from '@/utils/announce';

import { classCaption } from './captions';
import { ClassRoster } from './ClassRoster';
import { InviteSheet } from './invites/InviteSheet';

export const ClassDetailScreen = ({ route }: RouteProps<'ClassDetail'>) => {
  const { classId } = route.params;
  const query = useApiQuery('getClass', { id: classId });
  const classes = useClasses();
  const update = useApiWrite('updateClass');
  const [sheet, setSheet] = useState<'class' | 'invite'>();
  const close = () => setSheet(undefined);

  const schoolClass = query.data;
  if (!schoolClass) return <PendingScreen title="Class" query={query} />;

  const restore = async () => {
    if (isNameInUse(classes.query.data, schoolClass.name))
      toast('Another class has this name now. Rename one of them first.', 'failed');
    else announce(await update.run({ id: classId, archived: false }), 'Class restored');
  };

  return (
    <>
      <ClassRoster
        schoolClass={schoolClass}
        title={classes.nameOf(classId) ?? schoolClass.name}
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
