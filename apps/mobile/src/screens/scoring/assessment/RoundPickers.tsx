import { useNavigation } from '@react-navigation/native';

import { ChipRow, SelectChip } from '@/components/ui';
import type { RouteProps } from '@/navigation/types';

import type { Round } from './useRound';

interface RoundPickersProps {
  round: Round;
}

/** The choice is kept in the route, so that it survives a reload. */
export const RoundPickers = ({ round }: RoundPickersProps) => {
  const navigation = useNavigation<RouteProps<'ClassAssessments'>['navigation']>();

  return (
    <ChipRow>
      <SelectChip
        label="Term"
        options={round.terms.map(({ name }) => ({ value: name, label: name })).reverse()}
        value={round.term.name}
        onChange={term => navigation.setParams({ term })}
      />
      <SelectChip
        label="Framework"
        options={round.frameworks.map(({ id, name }) => ({ value: id, label: name }))}
        value={round.framework.id}
        onChange={frameworkId => navigation.setParams({ frameworkId })}
      />
    </ChipRow>
  );
};
