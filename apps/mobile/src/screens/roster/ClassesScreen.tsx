import { useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { ClassSheet } from '@/components/roster/ClassSheet';
import { SlipsSheet } from '@/components/roster/SlipsSheet';
import { Avatar, Button, ButtonRow, ListRow, RowGroup, Titled } from '@/components/ui';
import { useClasses } from '@/hooks/useClasses';
import type { RouteProps } from '@/navigation/types';
import type { SchoolClass } from '@sprout/core';

import { classCaption } from './captions';
import { InviteSheet } from './invites/InviteSheet';

export const ClassesScreen = ({ navigation }: RouteProps<'Classes'>) => {
  const { query, all, open } = useClasses();
  const [sheet, setSheet] = useState<'class' | 'invite' | 'slips'>();
  const close = () => setSheet(undefined);
  const archived = all.filter(schoolClass => schoolClass.archived);
  const hasChildren = open.some(({ childCount }) => childCount > 0);
  const openImport = () => navigation.navigate('RosterImport');

  const rows = (classes: SchoolClass[]) => (
    <RowGroup>
      {classes.map(schoolClass => (
        <ListRow
          key={schoolClass.id}
          leading={
            <Avatar name={schoolClass.name} tone={schoolClass.archived ? 'neutral' : 'action'} />
          }
          title={schoolClass.name}
          subtitle={classCaption(schoolClass)}
          onPress={() => navigation.navigate('ClassDetail', { classId: schoolClass.id })}
        />
      ))}
    </RowGroup>
  );

  return (
    <Screen
      title="Classes"
      onRefresh={query.refetch}
      footer={
        <ButtonRow>
          <Button
            title="Invite"
            variant="secondary"
            icon="person-add-outline"
            onPress={() => setSheet('invite')}
          />
          <Button title="Add class" icon="add" onPress={() => setSheet('class')} />
        </ButtonRow>
      }
    >
      {hasChildren && (
        <RowGroup>
          <ListRow
            icon="qr-code-outline"
            title="Print invitations"
            subtitle="For every family that is not in the app"
            onPress={() => setSheet('slips')}
          />
        </RowGroup>
      )}
      <QueryView
        query={query}
        empty={{
          icon: 'grid-outline',
          title: 'No classes yet',
          message: 'Add a class, then invite its teachers and parents.',
          action: { title: 'Import a roster', onPress: openImport },
        }}
      >
        {() => (
          <>
            {rows(open)}
            <Titled title="The whole roster">
              <RowGroup>
                <ListRow
                  icon="swap-vertical-outline"
                  title="Import or export"
                  subtitle="Children and classes in a spreadsheet"
                  onPress={openImport}
                />
                {hasChildren && (
                  <ListRow
                    icon="school-outline"
                    title="Move up"
                    subtitle="At the end of the year"
                    onPress={() => navigation.navigate('MoveUp')}
                  />
                )}
              </RowGroup>
            </Titled>
            {archived.length > 0 && <Titled title="Archived">{rows(archived)}</Titled>}
          </>
        )}
      </QueryView>
      {sheet === 'class' && <ClassSheet onClose={close} />}
      {sheet === 'invite' && <InviteSheet onClose={close} />}
      {sheet === 'slips' && <SlipsSheet onClose={close} />}
    </Screen>
  );
};
