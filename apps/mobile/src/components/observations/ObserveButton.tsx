import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui';

interface ObserveButtonProps {
  childId: string;
  name: string;
}

/** Beside a child's row, it opens a new observation. */
export const ObserveButton = ({ childId, name }: ObserveButtonProps) => {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="eye-outline"
      label={`Observe ${name}`}
      onPress={() => navigation.navigate('ObservationEditor', { childId })}
    />
  );
};
