import { DomainRow } from '@/components/reports/DomainRow';
import { RowGroup, Text, Titled } from '@/components/ui';
import { countOf } from '@/utils/wording';
import { averagesNote, type InputOf, type SummaryFigures } from '@sprout/core';

import { LevelSpread } from './LevelSpread';

interface DomainMeansProps {
  figures: SummaryFigures;
  input: InputOf<'getAssessmentSummary'>;
  levels: readonly string[];
}

export const DomainMeans = ({ figures, input, levels }: DomainMeansProps) => (
  <Titled title="Domains">
    <RowGroup>
      {figures.domainScores.map(({ domainId, children, ...mean }) => (
        <DomainRow key={domainId} subtitle={countOf(children, 'child', 'children')} {...mean}>
          {figures.spread
            .filter(each => each.domainId === domainId)
            .map(each => (
              <LevelSpread key={each.indicatorId} spread={each} input={input} levels={levels} />
            ))}
        </DomainRow>
      ))}
    </RowGroup>
    <Text variant="caption" className="px-1">
      {averagesNote(figures.previousTerm)} Open a domain to see how many children are at each level,
      and a level to see who.
    </Text>
  </Titled>
);
