import { RowGroup } from '@/components/ui';
import { countOf, dotted } from '@/utils/wording';
import type { ReportDomain } from '@sprout/core';

import { DomainRow } from './DomainRow';
import { IndicatorResult } from './IndicatorResult';

interface DomainResultsProps {
  domains: readonly ReportDomain[];
}

/** Each domain's average with its meaning. A row unfolds to its indicators. */
export const DomainResults = ({ domains }: DomainResultsProps) => (
  <RowGroup>
    {domains.map(({ domainId, lines, meaning, ...figures }) => {
      const notes = lines.filter(line => line.note).length;
      return (
        <DomainRow
          key={domainId}
          subtitle={dotted(meaning, notes > 0 && countOf(notes, 'note'))}
          {...figures}
        >
          {lines.map(line => (
            <IndicatorResult key={line.id} line={line} />
          ))}
        </DomainRow>
      );
    })}
  </RowGroup>
);
