import { useNavigation } from '@react-navigation/native';

import { ChipRow, SelectChip } from '@/components/ui';
import type { Round } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';

import { TermPicker } from './TermPicker';

interface RoundPickersProps {
  round: Round;
}

/** The choice is kept in the route, so that it survives a reload. */
export const RoundPickers = ({ round }: RoundPickersProps) => {
  const navigation = useNavigation<RouteProps<'ClassAssessments'>['navigation']>();
  const inUseFirst = [...round.frameworks].sort((a, b) => Number(a.archived) - Number(b.archived));

  return (
    <ChipRow>
      {/* Another term opens on the framework that was used in it. */}
      <TermPicker
        {...round}
        onChange={term => navigation.setParams({ term, frameworkId: undefined })}
      />
      <SelectChip
        label="Framework"
        options={inUseFirst.map(({ id, name, archived }) => ({
          value: id,
          label: name,
          hint: archived ? 'Archived' : undefined,
        }))}
        value={round.framework.id}
        onChange={frameworkId => navigation.setParams({ frameworkId })}
      />
    </ChipRow>
  );
};
