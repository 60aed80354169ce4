import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '@/components/common';
import { ClassSheet } from '@/components/roster/ClassSheet';
import { Card } from '@/components/ui';

export const FirstClass = () => {
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);

  return (
    <Card bare className="rounded-xl">
      <EmptyState
        icon="people-outline"
        title="Create your first class"
        message="Then add its children and invite its teachers and parents."
        action={{ title: 'Add class', onPress: () => setAdding(true) }}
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
