import { useState } from 'react';

import { SelectChip } from '@/components/ui';

import { ANY_DATES, type Period } from '../usePeriod';
import { DaysSheet } from './DaysSheet';

interface PeriodChipProps {
  period: Period;
}

export const PeriodChip = ({ period: { range, picker, setDates } }: PeriodChipProps) => {
  const [choosing, setChoosing] = useState(false);
  if (!range) return null;

  return (
    <>
      <SelectChip
        {...picker}
        onChange={value => (value === ANY_DATES ? setChoosing(true) : picker.onChange(value))}
      />
      {choosing && (
        <DaysSheet
          title="Choose the dates"
          saveTitle="Show"
          days={range}
          onSave={async days => setDates(days)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};
