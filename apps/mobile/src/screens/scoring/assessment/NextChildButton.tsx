import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui';
import { readStatus } from '@/hooks/useDraft';
import type { Round } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';

import { formParamsOf, isToScore, type Pupil } from './usePupils';

interface NextChildButtonProps {
  round: Round;
  pupil: Pupil;
  classmates: Pupil[];
  /** The screen's main action, as it is once this child is submitted. */
  prominent: boolean;
}

/** Goes on down the class list, and round to its top, to a child who is not yet submitted. */
export const NextChildButton = ({ round, pupil, classmates, prominent }: NextChildButtonProps) => {
  const navigation = useNavigation<RouteProps<'AssessmentForm'>['navigation']>();
  const place = classmates.indexOf(pupil);
  const next = [...classmates.slice(place + 1), ...classmates.slice(0, place)].find(
    other => isToScore(round, other) && readStatus(other.target).submit === 'none'
  );

  if (!next) return prominent && <Button title="Done" onPress={navigation.goBack} />;
  return (
    <Button
      title={prominent ? 'Next child' : `Next child: ${next.name}`}
      label={`Next child: ${next.name}`}
      variant={prominent ? 'primary' : 'secondary'}
      onPress={() => navigation.setParams(formParamsOf(next))}
    />
  );
};
