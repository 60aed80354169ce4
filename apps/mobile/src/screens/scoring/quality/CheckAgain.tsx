import { useState } from 'react';

import { pointsText } from '@/components/quality/wording';
import { Badge, Chip, ListRow, RowGroup, Sheet } from '@/components/ui';
import { readEntries } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { type Dimension, isLow, type QualityItem } from '@sprout/core';

import { actionState } from './EarlierAction';
import type { ItemHistory } from './useHistory';
import type { ScoredFormHandle } from '../form/useScoredForm';

interface CheckAgainProps {
  form: ScoredFormHandle<Dimension>;
  history: Map<string, ItemHistory>;
}

/** Lists the items that have an open action or an unseen fix, and goes to the one that is chosen. */
export const CheckAgain = ({ form, history }: CheckAgainProps) => {
  const [open, setOpen] = useState(false);
  const today = useToday();
  const lines = form.groups
    .flatMap(group => group.items)
    .flatMap((item, line) => {
      const action = history.get(item.id)?.action;
      return action ? [{ item, line, action }] : [];
    });
  if (lines.length === 0) return null;

  const scoreOf = ({ id, maxScore }: QualityItem) => {
    const mark = readEntries(form.target).get(id)?.mark ?? null;
    if (typeof mark !== 'number') return mark && <Badge text="N/A" />;
    return (
      <Badge text={pointsText(mark, maxScore)} tone={isLow(mark, maxScore) ? 'low' : 'high'} />
    );
  };

  return (
    <>
      <Chip title={`To check again ${lines.length}`} icon="flag" onPress={() => setOpen(true)} />
      {open && (
        <Sheet visible title="To check again" onClose={() => setOpen(false)}>
          <RowGroup>
            {lines.map(({ item, line, action }) => (
              <ListRow
                key={item.id}
                title={item.text}
                subtitle={actionState(action.shown, today)}
                trailing={scoreOf(item)}
                onPress={() => {
                  setOpen(false);
                  form.jumpTo(line);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
};
