import { ListRow, RowGroup, Text } from '@/components/ui';
import { useEntries } from '@/hooks/useDraft';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { type Child, domainScoresOf, formatFigure, type Framework } from '@sprout/core';

import type { Round } from './useRound';

interface ReportPreviewProps {
  target: DraftTarget;
  child: Child;
  round: Round;
  framework: Framework;
}

export const ReportPreview = ({ target, framework }: ReportPreviewProps) => (
  <RowGroup>
    {domainScoresOf(framework.domains, useEntries(target)).map(({ domainId, name, avg }) => (
      <ListRow
        key={domainId}
        title={name}
        trailing={<Text variant="title">{formatFigure(avg)}</Text>}
      />
    ))}
  </RowGroup>
);
