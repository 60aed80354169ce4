import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';

import { serverNow } from '@/store/clock';
import { calendarDay, longDay } from '@/utils/dates';

import { Button } from './Button';
import { FieldButton } from './FieldButton';
import type { FieldTexts } from './FieldFrame';
import { Sheet } from './Sheet';

/** Every date here is a calendar date, `YYYY-MM-DD`; an empty value is none. */
export interface DateFieldProps extends FieldTexts {
  value: string | null | undefined;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  /** A phone's pickers cannot take a date away again, so it gets a button for that. */
  optional?: boolean;
}

export const DateField = ({ value, onChange, min, max, optional, ...texts }: DateFieldProps) => {
  const [spun, setSpun] = useState<Date>();
  const limits = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };

  const choose = (date: Date) => {
    setSpun(undefined);
    onChange(calendarDay(date));
  };

  const open = () => {
    const start = value || max || min;
    const date = start ? parseISO(start) : new Date(serverNow());
    if (Platform.OS === 'ios') setSpun(date);
    else
      DateTimePickerAndroid.open({
        value: date,
        ...limits,
        onValueChange: (_, day) => choose(day),
      });
  };

  return (
    <>
      <FieldButton
        {...texts}
        value={value ? longDay(value) : undefined}
        placeholder="Choose a date"
        icon="calendar-outline"
        onPress={open}
        onClear={optional ? () => onChange('') : undefined}
      />
      {spun && (
        <Sheet
          visible
          title={texts.label}
          onClose={() => setSpun(undefined)}
          footer={<Button title="Done" onPress={() => choose(spun)} />}
        >
          <DateTimePicker
            value={spun}
            display="spinner"
            {...limits}
            onValueChange={(_, day) => setSpun(day)}
          />
        </Sheet>
      )}
    </>
  );
};
