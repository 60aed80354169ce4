import { useState } from 'react';

import { QueryView } from '@/components/common';
import { Button, IconButton, ListRow, Text, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import type { DaySpan, Kindergarten } from '@sprout/core';

import { CloseSheet } from './CloseSheet';
import { spansText } from './schedule';
import { FewRows } from '../parts/FewRows';

/** The kindergarten's holidays, those to come first. */
export const ClosedDays = () => {
  const today = useToday();
  const query = useApiQuery('getKindergarten', { id: useMembership().kindergartenId });
  const update = useApiWrite('updateKindergarten');
  const [adding, setAdding] = useState(false);

  const remove = async ({ id, closedDays }: Kindergarten, removed: DaySpan) => {
    const kept = closedDays.filter(span => span !== removed);
    announce(await update.run({ id, closedDays: kept, was: { closedDays } }), 'Open again');
  };

  const list = (kindergarten: Kindergarten) => {
    const { closedDays } = kindergarten;
    const past = closedDays.filter(({ to }) => to < today).reverse();
    return (
      <>
        {closedDays.length === 0 && (
          <Text variant="caption" className="px-1">
            Enter your holidays once, and they pause every assignment.
          </Text>
        )}
        <FewRows
          items={[...closedDays.filter(({ to }) => to >= today), ...past]}
          first={2}
          row={span => (
            <ListRow
              key={closedDays.indexOf(span)}
              title={spansText([span])}
              subtitle={past.includes(span) ? 'Past' : undefined}
              actions={
                <IconButton
                  icon="close"
                  label={`Remove closed days ${spansText([span])}`}
                  onPress={() => void remove(kindergarten, span)}
                />
              }
            />
          )}
        />
        {adding && <CloseSheet kindergarten={kindergarten} onClose={() => setAdding(false)} />}
      </>
    );
  };

  return (
    <Titled
      title="Closed days"
      action={
        query.data && (
          <Button
            title="Add"
            label="Add closed days"
            variant="plain"
            compact
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <QueryView query={query}>{list}</QueryView>
    </Titled>
  );
};
