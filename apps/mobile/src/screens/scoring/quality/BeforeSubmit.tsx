import { Card, DateField, Titled } from '@/components/ui';
import { useField } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { editField } from '@/services/sync/drafts';
import type { QualityTarget } from '@/services/sync/queue/draft';
import { earliestVisitDay, MOST_YEARS_BACK } from '@sprout/core';

import { DraftText } from '../form/DraftText';

interface BeforeSubmitProps {
  target: QualityTarget;
  /** A self-check has a day and no words. */
  isVisit: boolean;
  /** A day that was typed and cannot be stored. The form keeps it, so that Submit waits for another. */
  refused: string | undefined;
  onRefuse: (day: string | undefined) => void;
}

export const BeforeSubmit = ({ target, isVisit, refused, onRefuse }: BeforeSubmitProps) => {
  const today = useToday();
  const day = useField(target, 'completedOn') ?? today;
  const earliest = earliestVisitDay(today);

  const choose = (chosen: string) => {
    const fits = chosen >= earliest && chosen <= today;
    onRefuse(fits ? undefined : chosen);
    if (fits) editField(target, 'completedOn', chosen);
  };

  return (
    <Titled title="Before you submit (optional)">
      <Card>
        <DateField
          label={isVisit ? 'Day of the visit' : 'Day of the check'}
          value={refused ?? day}
          min={earliest}
          max={today}
          error={
            refused === undefined
              ? undefined
              : `Choose today, or a day in the last ${MOST_YEARS_BACK} years`
          }
          onChange={choose}
        />
        {isVisit && (
          <>
            <DraftText
              target={target}
              field="strengths"
              label="What went well"
              hint="The teachers read this first."
            />
            <DraftText
              target={target}
              field="nextStep"
              label="Next step that you agreed"
              hint="One thing to try before the next visit."
            />
          </>
        )}
      </Card>
    </Titled>
  );
};
