import { toneOf } from '@/components/quality/wording';
import { Badge, ListRow, Titled } from '@/components/ui';
import { countOf } from '@/utils/wording';
import { formatPercent, type TemplateFigures } from '@sprout/core';

import { FewRows } from '../parts/FewRows';

interface WeakestItemsProps {
  template: TemplateFigures;
}

export const WeakestItems = ({ template: { weakestItems } }: WeakestItemsProps) =>
  weakestItems.length > 0 && (
    <Titled title="Weakest items">
      <FewRows
        items={weakestItems}
        row={({ itemId, text, percent, lowClasses }) => (
          <ListRow
            key={itemId}
            title={text}
            subtitle={
              lowClasses > 0 ? `Low in ${countOf(lowClasses, 'class', 'classes')}` : undefined
            }
            trailing={<Badge text={formatPercent(percent)} tone={toneOf(percent)} />}
          />
        )}
      />
    </Titled>
  );
