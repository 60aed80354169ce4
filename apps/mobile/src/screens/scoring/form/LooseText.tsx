import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/ui';
import { noteField } from '@sprout/core';

export interface LooseTextProps {
  label: string;
  hint: string;
  /** The field follows this, so a colleague's newer text is never typed over unseen. */
  text: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

const schema = z.object({ text: noteField });

/** A note or comment that goes into the draft as it is typed, so there is nothing to save. */
export const LooseText = ({ text, onChange, ...field }: LooseTextProps) => {
  const { control, subscribe } = useForm({
    resolver: zodResolver(schema),
    values: { text },
    mode: 'onChange',
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change' && schema.safeParse(values).success) onChange(values.text);
        },
      }),
    [subscribe, onChange]
  );

  return <FormField control={control} name="text" multiline {...field} />;
};
