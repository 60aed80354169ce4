import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '@/components/common';
import { ClassSheet } from '@/components/roster/ClassSheet';
import { Button, Card } from '@/components/ui';

export const FirstClass = () => {
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);

  return (
    <Card bare className="rounded-xl">
      <EmptyState
        icon="people-outline"
        title="Create your first class"
        message="Add one by hand, or import a spreadsheet with all your classes and children."
        action={{ title: 'Add class', onPress: () => setAdding(true) }}
      />
      <Button
        title="Import a roster"
        icon="cloud-upload-outline"
        variant="plain"
        className="-mt-4 mb-4 self-center"
        onPress={() => navigation.navigate('RosterImport')}
      />
      {adding && (
        <ClassSheet
          onClose={() => setAdding(false)}
          onCreated={classId => navigation.navigate('ClassDetail', { classId })}
        />
      )}
    </Card>
  );
};
