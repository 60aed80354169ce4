import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';
import { useNextAssessment } from '@/hooks/useNextAssessment';
import type { Assessment, Child } from '@sprout/core';

interface AssessButtonProps {
  child: Child;
  assessments: readonly Assessment[];
}

export const AssessButton = ({ child, assessments }: AssessButtonProps) => {
  const navigation = useNavigation();
  const { title, done } = useNextAssessment(child, assessments);

  return (
    <Button
      title={title}
      variant={done ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('AssessmentForm', { childId: child.id })}
    />
  );
};
