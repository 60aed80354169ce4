import { useNavigation } from '@react-navigation/native';

import { ChipRow, SelectChip } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import type { Round } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';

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
        options={namedChoices(round.terms).reverse()}
        value={round.term.id}
        onChange={term => navigation.setParams({ term })}
      />
      <SelectChip
        label="Framework"
        options={namedChoices(round.frameworks)}
        value={round.framework.id}
        onChange={frameworkId => navigation.setParams({ frameworkId })}
      />
    </ChipRow>
  );
};
